// The JSON messages between the app and the chart page.
import * as z from "zod";
import { valueRangeSchema } from "./colorRamps";
import type { DataDate } from "./dataDates";
import { boundingBoxSchema, positionSchema, type BoundingBox, type Position } from "./geography";
import type { DatedLayerId } from "./layers";
import { tileCoordinatesSchema, tileKeySchema } from "./tileKey";

export const cameraSchema = positionSchema.extend({
  zoom: z.number(),
  bearingDeg: z.number(),
  /** The page draws the seabed in 3D whenever this is above 0. */
  pitchDeg: z.number(),
});
export type Camera = z.infer<typeof cameraSchema>;

export const MAX_PITCH_DEG = 50;

const requestedTileSchema = z.discriminatedUnion("layerId", [
  tileKeySchema,
  tileCoordinatesSchema.extend({ layerId: z.literal("basemap") }),
]);
export type RequestedTile = z.infer<typeof requestedTileSchema>;

export const pageMessageSchema = z.discriminatedUnion("type", [
  /**
   * Sent after every load. The app answers with its whole state. The page stays transparent until
   * it has received `setTheme` and `setCamera`.
   */
  z.object({ type: z.literal("pageReady") }),
  /** The page can no longer draw and must be reloaded. */
  z.object({ type: z.literal("pageFailed"), reason: z.string() }),
  z.object({
    type: z.literal("viewChanged"),
    camera: cameraSchema,
    bounds: boundingBoxSchema,
    /** False while a gesture or camera animation is in progress. */
    isSettled: z.boolean(),
  }),
  /** The range in °C to which the temperature ramp is fitted. */
  z.object({ type: z.literal("temperatureRangeChanged"), range: valueRangeSchema }),
  z.object({ type: z.literal("longPress"), position: positionSchema }),
  /** A tap at the centre of the page, under the app's crosshair, which passes touches through. */
  z.object({ type: z.literal("centerPress"), position: positionSchema }),
  z.object({ type: z.literal("sitePress"), siteId: z.string() }),
  /** A tap on neither the crosshair nor a site. */
  z.object({ type: z.literal("backgroundPress") }),
  z.object({ type: z.literal("requestTile"), requestId: z.int(), tile: requestedTileSchema }),
  z.object({ type: z.literal("cancelTileRequest"), requestId: z.int() }),
  /**
   * The bytes of `tile` did not decode, and the app drops its cached copy. The page then repeats
   * its request once. `tile` is the ancestor if the app substituted one.
   */
  z.object({ type: z.literal("tileRejected"), tile: tileKeySchema }),
]);

/** A message from the page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

export type TileResponse =
  /**
   * `zoom` is below the requested zoom when the app substitutes a cached ancestor. `base64` holds
   * a gzip value tile, a JPEG or an uncompressed vector tile.
   */
  | { status: "loaded"; zoom: number; base64: string }
  /** The tile is published and has no data. */
  | { status: "empty" }
  /** The tile is neither cached nor downloadable. The page hatches it in the active overlay. */
  | { status: "unavailable" };

export interface ContourLevel {
  visibilityM: number;
  label: string;
}

export interface ChartLayers {
  /** `date` is null when no day is available, and the whole overlay is then hatched. */
  overlay: { layerId: DatedLayerId; date: DataDate | null; maxZoom: number } | null;
  /** Visibility contours, drawn over any overlay. */
  contours: {
    date: DataDate;
    maxZoom: number;
    levels: ContourLevel[];
  } | null;
  /** The 3D seabed uses these tiles also when `isShaded` is false. */
  bathymetry: { maxZoom: number; isShaded: boolean } | null;
  /** `reduced` draws currents as arrows and disables camera animation; `paused` stops particles. */
  motion: "full" | "reduced" | "paused";
  /** When this changes, the page requests its unavailable and substituted tiles again. */
  tileRevision: number;
}

export interface ChartMarkers {
  sites: (Position & { id: string; name: string })[];
  selectedPosition: Position | null;
  userPosition: Position | null;
}

export interface ChartTheme {
  isDark: boolean;
  land: string;
  coastline: string;
  water: string;
  townLabel: string;
  accent: string;
  selection: string;
}

export type CameraTarget =
  /** Omitted properties keep their values. */
  | { kind: "camera"; camera: Partial<Camera> }
  | { kind: "bounds"; bounds: BoundingBox }
  /** Pans only if `position` is outside the area between the insets, and then centres it there. */
  | { kind: "reveal"; position: Position; topInsetPx: number; bottomInsetPx: number };

/** A message from the app to the page. */
export type AppMessage =
  | { type: "setLayer"; layers: ChartLayers }
  /** Both values run from 0 to 1. */
  | { type: "setOpacity"; overlay: number; bathymetry: number }
  | { type: "setCamera"; target: CameraTarget; isAnimated: boolean }
  | { type: "setMarkers"; markers: ChartMarkers }
  | { type: "setTheme"; theme: ChartTheme }
  | { type: "tileResponse"; requestId: number; response: TileResponse }
  /** Sent on resume. The page answers `pageFailed` if a worker no longer answers a ping. */
  | { type: "checkRendering" };
