import { getRampColor, parseHexColor, type ColorRamp } from "@core/colorRamps";
import { createSecchiField } from "./clarity";
import { createCloudField } from "./cloud";
import { getSmoothStep, interpolateColor } from "./interpolation";
import { createLandColorField } from "./landColor";
import { createNoiseField } from "./noise";
import type { Ocean } from "./ocean";
import { sampleRaster, type ColorField } from "./raster";
import { createDepthField } from "./terrain";

/** By Secchi depth in metres. */
const WATER_RAMP: ColorRamp = {
  scale: "logarithmic",
  stops: [
    { value: 0.7, color: "#9A8058" },
    { value: 2, color: "#7C8F6C" },
    { value: 5, color: "#357468" },
    { value: 10, color: "#174B58" },
    { value: 20, color: "#0E2F55" },
    { value: 40, color: "#091C48" },
  ],
};
const WATER_COLORS_PER_METRE = 20;
const WATER_COLORS = Array.from({ length: 40 * WATER_COLORS_PER_METRE }, (_, index) =>
  getRampColor(WATER_RAMP, index / WATER_COLORS_PER_METRE),
);
const SAND_BANK_COLOR = parseHexColor("#4FD0CE");
const CLOUD_COLOR = parseHexColor("#F7F8FA");
const CLOUD_SHADE_COLOR = parseHexColor("#D0D6DF");

function createWaterColorField(ocean: Ocean, epochDay: number): ColorField {
  const getSecchiM = createSecchiField(ocean, epochDay);
  const getDepthM = createDepthField(ocean.terrain, ocean.noise);
  return (lat, lon) => {
    const secchiM = getSecchiM(lat, lon);
    const colorIndex = Math.min(
      Math.round(secchiM * WATER_COLORS_PER_METRE),
      WATER_COLORS.length - 1,
    );
    const seabedWeight =
      Math.exp(-getDepthM(lat, lon) / (1.3 * secchiM)) * getSmoothStep(secchiM, 2, 14);
    return interpolateColor(WATER_COLORS[colorIndex], SAND_BANK_COLOR, seabedWeight);
  };
}

/** The view from orbit. Its plumes and cloud are those of the visibility layer on the same day. */
export function createTrueColorField(ocean: Ocean, epochDay: number): ColorField {
  const { noise, terrain } = ocean;
  const getWaterColor = createWaterColorField(ocean, epochDay);
  const getLandColor = createLandColorField(ocean, epochDay);
  const getCloud = createCloudField(ocean, epochDay);
  const getCloudTexture = createNoiseField(
    noise.fractal,
    [{ repeatCount: 37, amplitude: 1, driftDegPerDay: [1.3, 0.4] }],
    epochDay,
  );

  const getSurfaceColor: ColorField = (lat, lon) => {
    // The land mask omits cells that the coastline crosses, so the coast is at a low fraction.
    const landWeight = getSmoothStep(sampleRaster(terrain.landFraction, lat, lon), 0.15, 0.35);
    if (landWeight === 0) return getWaterColor(lat, lon);
    if (landWeight === 1) return getLandColor(lat, lon);
    return interpolateColor(getWaterColor(lat, lon), getLandColor(lat, lon), landWeight);
  };

  return (lat, lon) => {
    const texture = getCloudTexture(lat, lon);
    const opacity = getSmoothStep(getCloud(lat, lon) + 0.1 * texture, -0.12, 0.36);
    const cloudColor = interpolateColor(
      CLOUD_SHADE_COLOR,
      CLOUD_COLOR,
      getSmoothStep(texture, -1, 0.4),
    );
    return interpolateColor(getSurfaceColor(lat, lon), cloudColor, opacity);
  };
}
