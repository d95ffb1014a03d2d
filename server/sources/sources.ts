// What the server needs from its data providers. The entry point passes in an implementation.
import type { DataDate } from "@core/dataDates";
import type { BoundingBox } from "@core/geography";
import type { DatedLayerId } from "@core/layers";
import type { ImagerySource } from "./imagerySource";
import type { GridFactory, SourceGrid } from "./sourceGrid";

/** The layers that are built from daily grids. */
export type GridLayerId = Exclude<DatedLayerId, "truecolor">;

/** A source throws this for a day that the provider has not finished. The run stays `pending`. */
export class DayNotReleasedError extends Error {
  override name = "DayNotReleasedError";
}

export interface GridSource {
  /** Identifies the source in `DailyRun.error` and in the log. */
  name: string;
  /** Returns the layer's bands in the units of its tiles, such as Secchi metres or °C. */
  readDay(date: DataDate, createGrid: GridFactory): Promise<SourceGrid>;
}

interface LayerSource {
  /** The provider's name, which the app shows. */
  sourceName: string;
  maxZoom: number;
}

export interface GridLayerSource extends LayerSource {
  /** In order of precedence: a cell takes the first valid value. */
  gridSources: GridSource[];
}

export interface BathymetrySource extends LayerSource {
  /** Returns a grid that covers `box`, in metres, positive down. Land is zero or negative. */
  readDepth(box: BoundingBox, createGrid: GridFactory): Promise<SourceGrid>;
}

export interface MonthlySecchiSource {
  maxZoom: number;
  /** Lists the years that have all twelve months, oldest first. */
  listCompleteYears(): Promise<number[]>;
  /** Returns Secchi depth in metres, on the same axes for every call. `month` runs from 1. */
  readMonth(year: number, month: number, createGrid: GridFactory): Promise<SourceGrid>;
}

export interface Sources extends Record<GridLayerId, GridLayerSource> {
  truecolor: ImagerySource;
  bathy: BathymetrySource;
  climatology: MonthlySecchiSource;
}
