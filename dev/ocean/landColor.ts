import { parseHexColor } from "@core/colorRamps";
import { getSmoothStep, interpolateColor } from "./interpolation";
import { createNoiseField } from "./noise";
import type { Ocean } from "./ocean";
import { sampleRaster, type ColorField } from "./raster";
import { getDayPhase, getMonthPhase } from "./seasons";

const FOREST_COLOR = parseHexColor("#263F20");
const GRASSLAND_COLOR = parseHexColor("#7A7444");
const DESERT_COLOR = parseHexColor("#D6B482");
const SNOW_COLOR = parseHexColor("#E9EEF3");
const SHADOW_COLOR = parseHexColor("#14181C");

const MEAN_SNOW_LINE_LAT = 66;
const SNOW_LINE_AMPLITUDE_DEG = 11;
const NORTHERN_SNOWIEST_MONTH = 2;
const SHADOW_OFFSET_DEG = 0.08;

export function createLandColorField({ noise, terrain }: Ocean, epochDay: number): ColorField {
  const getTexture = createNoiseField(noise.fractal, [
    { repeatCount: 1, amplitude: 0.25 },
    { repeatCount: 17, amplitude: 0.15 },
  ]);
  const southwardSnowShiftDeg =
    SNOW_LINE_AMPLITUDE_DEG *
    Math.cos(getDayPhase(epochDay) - getMonthPhase(NORTHERN_SNOWIEST_MONTH));

  return (lat, lon) => {
    const texture = getTexture(lat, lon);
    const sqrtHeight = -sampleRaster(terrain.sqrtDepth, lat, lon);
    const highlandWeight = getSmoothStep(sqrtHeight, 15, 70);
    const dryness =
      0.12 + sampleRaster(terrain.aridity, lat, lon) + 0.25 * highlandWeight + texture;
    const vegetation = interpolateColor(
      FOREST_COLOR,
      GRASSLAND_COLOR,
      getSmoothStep(dryness, -0.1, 0.5),
    );
    const ground = interpolateColor(vegetation, DESERT_COLOR, getSmoothStep(dryness, 0.3, 1.15));

    const snowLat = Math.abs(lat + southwardSnowShiftDeg) + 14 * highlandWeight + 25 * texture;
    const snowWeight = getSmoothStep(snowLat, MEAN_SNOW_LINE_LAT - 6, MEAN_SNOW_LINE_LAT + 2);

    // The sun is in the north-west, as on the chart's hillshade.
    const sunwardSqrtHeight = -sampleRaster(
      terrain.sqrtDepth,
      lat + SHADOW_OFFSET_DEG,
      lon - SHADOW_OFFSET_DEG,
    );
    const shadowWeight = 0.4 * getSmoothStep(sunwardSqrtHeight - sqrtHeight, -2, 6);
    return interpolateColor(
      interpolateColor(ground, SNOW_COLOR, snowWeight),
      SHADOW_COLOR,
      shadowWeight,
    );
  };
}
