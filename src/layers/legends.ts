import { scaleLinear, scaleLog } from "d3-scale";
import { t } from "i18next";
import type { common } from "@/i18n/en/common";
import { joinQuantity } from "@/i18n/quantities";
import {
  convertCelsiusToFahrenheit,
  convertMetresToFeet,
  convertSpeedToKnots,
  type UnitSystem,
} from "@/i18n/units";
import { getRampRange, type ColorRamp, type ValueRange } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";
import type { LayerId, ValueLayerId } from "@core/layers";

const TARGET_TICK_COUNT = 4;

interface LegendScale {
  ramp: ColorRamp;
  /** `fraction` runs from 0 at the start of the ramp to 1 at its end. */
  ticks: { fraction: number; label: string }[];
}

interface DisplayUnit {
  name: keyof typeof common.units;
  convertValue?: (value: number) => number;
}

const LENGTH_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { name: "metres" },
  imperial: { name: "feet", convertValue: convertMetresToFeet },
};

const DISPLAY_UNITS: Record<ValueLayerId, Record<UnitSystem, DisplayUnit>> = {
  vis: LENGTH_UNITS,
  bathy: LENGTH_UNITS,
  sst: {
    metric: { name: "celsius" },
    imperial: { name: "fahrenheit", convertValue: convertCelsiusToFahrenheit },
  },
  chl: {
    metric: { name: "milligramsPerCubicMetre" },
    imperial: { name: "milligramsPerCubicMetre" },
  },
  currents: {
    metric: { name: "metresPerSecond" },
    imperial: { name: "knots", convertValue: convertSpeedToKnots },
  },
};

/** Imagery has no values, so its legend is a key to typical water colours. */
const TRUE_COLOR_RAMP: ColorRamp = {
  scale: "linear",
  stops: [
    { value: 0, color: "#A98A5C" },
    { value: 0.5, color: "#3F8A6C" },
    { value: 1, color: "#0E2450" },
  ],
};

function isPowerOfTen(value: number): boolean {
  return value.toExponential().startsWith("1e");
}

function getTrueColorScale(): LegendScale {
  return {
    ramp: TRUE_COLOR_RAMP,
    ticks: [
      { fraction: 0, label: t("layers.trueColor.sediment") },
      { fraction: 0.5, label: t("layers.trueColor.algae") },
      { fraction: 1, label: t("layers.trueColor.clearWater") },
    ],
  };
}

/** Labels round values of the user's units. `fittedRange` replaces the range of the layer's ramp. */
export function getLegendScale(
  layerId: LayerId,
  units: UnitSystem,
  fittedRange: ValueRange | null = null,
): LegendScale {
  if (layerId === "truecolor") return getTrueColorScale();

  const ramp = LAYER_RAMPS[layerId];
  const { name, convertValue = (value) => value } = DISPLAY_UNITS[layerId][units];
  const { minimum, maximum } = fittedRange ?? getRampRange(ramp);
  const isLinear = ramp.scale === "linear";
  const scale = (isLinear ? scaleLinear() : scaleLog()).domain([
    convertValue(minimum),
    convertValue(maximum),
  ]);
  const values = isLinear ? scale.ticks(TARGET_TICK_COUNT) : scale.ticks().filter(isPowerOfTen);

  const ticks = values.map((value, index) => {
    const quantity = { value: value.toLocaleString("en"), unit: t(`common.units.${name}`) };
    const isLast = index === values.length - 1;
    return { fraction: scale(value), label: isLast ? joinQuantity(quantity) : quantity.value };
  });
  return { ramp, ticks };
}
