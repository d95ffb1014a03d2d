import { t } from "i18next";
import { formatShortDate } from "@/i18n/dates";
import {
  formatChlorophyll,
  formatLength,
  formatSpeed,
  formatTemperature,
  formatVisibility,
  joinQuantity,
  markApproximate,
  type Quantity,
} from "@/i18n/quantities";
import type { UnitSystem } from "@/i18n/units";
import { canUseLayer } from "@/premium/accessRules";
import type { PointSample } from "@core/apiSchemas";
import type { DataDate } from "@core/dataDates";
import type { ValueLayerId } from "@core/layers";
import { getCompassPoint } from "./compassPoints";
import type { PointReadout } from "./pointReadout";

export type ReadoutField =
  /** `observationDate` is null when the value has the readout's date, or is undated. */
  | { status: "value"; quantity: Quantity; observationDate: DataDate | null }
  | { status: "locked" | "loading" | "uncached" | "missing" | "nearShore" };

export interface FieldOptions {
  units: UnitSystem;
  isPremium: boolean;
}

function formatCurrent(
  { currentSpeedMs, currentDirDeg }: PointSample,
  units: UnitSystem,
): Quantity | null {
  if (currentSpeedMs === null || currentDirDeg === null) return null;

  const speed = formatSpeed(currentSpeedMs, units);
  if (currentSpeedMs === 0) return speed;

  const direction = t(`readout.shortDirections.${getCompassPoint(currentDirDeg)}`);
  return { value: speed.value, unit: t("readout.flowUnit", { unit: speed.unit, direction }) };
}

function formatLayerValue(
  layerId: ValueLayerId,
  sample: PointSample,
  units: UnitSystem,
): Quantity | null {
  const { visM, sstC, chlMgM3, depthM } = sample;
  switch (layerId) {
    case "vis":
      return visM === null ? null : formatVisibility(visM, units);
    case "sst":
      return sstC === null ? null : formatTemperature(sstC, units);
    case "chl":
      return chlMgM3 === null ? null : formatChlorophyll(chlMgM3);
    case "currents":
      return formatCurrent(sample, units);
    case "bathy":
      return depthM === null ? null : formatLength(depthM, units);
  }
}

function getEmptyField(layerId: ValueLayerId, readout: PointReadout): ReadoutField {
  if (readout.uncachedLayerIds.includes(layerId)) {
    return { status: readout.requestStatus === "pending" ? "loading" : "uncached" };
  }
  // A depth cell that is mostly land has no depth, while its larger visibility cell still has a value.
  const isNearShore =
    layerId === "bathy" && readout.hasBathymetryTile && readout.sample.visM !== null;
  return { status: isNearShore ? "nearShore" : "missing" };
}

/** `readout` is null until the cache has been read. */
export function getReadoutField(
  layerId: ValueLayerId,
  readout: PointReadout | null,
  { units, isPremium }: FieldOptions,
): ReadoutField {
  if (!canUseLayer(layerId, isPremium)) return { status: "locked" };
  if (!readout) return { status: "loading" };

  const { sample, coarseLayerIds } = readout;
  const quantity = formatLayerValue(layerId, sample, units);
  if (!quantity) return getEmptyField(layerId, readout);
  // A depth is the mean of a 600 m cell.
  if (layerId === "bathy")
    return { status: "value", quantity: markApproximate(quantity), observationDate: null };

  const observation = sample.observations[layerId];
  const isApproximate = observation?.quality === "dilated" || coarseLayerIds.includes(layerId);
  return {
    status: "value",
    quantity: markApproximate(quantity, isApproximate),
    observationDate: observation && observation.date !== sample.date ? observation.date : null,
  };
}

export function getFieldLabel(layerId: ValueLayerId): string {
  return t(`readout.fields.${layerId}`);
}

export function formatObservationDate(date: DataDate): string {
  return t("readout.fieldDate", { date: formatShortDate(date) });
}

export function formatFieldValue(field: ReadoutField): string {
  return field.status === "value"
    ? joinQuantity(field.quantity)
    : t(`readout.fieldStatus.${field.status}`);
}

/** Returns one line, such as "Water: 28.4 °C from 6 Jan". */
export function formatField(layerId: ValueLayerId, field: ReadoutField): string {
  const line = t("readout.fieldLabel", {
    label: getFieldLabel(layerId),
    value: formatFieldValue(field),
  });
  return field.status === "value" && field.observationDate
    ? `${line} ${formatObservationDate(field.observationDate)}`
    : line;
}
