import * as z from "zod";
import { legendStopSchema } from "./colorRamps";
import { dataDateSchema } from "./dataDates";
import { positionSchema } from "./geography";
import { layerIdSchema } from "./layers";

export const HISTORY_DAY_COUNT = 30;
export const MONTH_COUNT = 12;

const layerSchema = z.object({
  id: layerIdSchema,
  name: z.string(),
  unit: z.string(),
  premium: z.boolean(),
  /** Null for `bathy` and before the layer's first run. */
  latestDate: dataDateSchema.nullable(),
  minZoom: z.int().nonnegative(),
  maxZoom: z.int().nonnegative(),
  legendStops: z.array(legendStopSchema),
  sourceName: z.string(),
  /** Oldest first. */
  publishedDates: z.array(dataDateSchema),
});
export type Layer = z.infer<typeof layerSchema>;

export const layerListSchema = z.array(layerSchema);

const visibilityQualitySchema = z.enum(["satellite", "dilated", "none"]);

const observationSchema = z.object({
  date: dataDateSchema,
  quality: visibilityQualitySchema.exclude(["none"]),
});
export type Observation = z.infer<typeof observationSchema>;

export const pointSampleSchema = positionSchema.extend({
  /** The date of the visibility value. Without one, the date that was asked for. */
  date: dataDateSchema,
  secchiM: z.number().nullable(),
  visM: z.number().nullable(),
  visQuality: visibilityQualitySchema,
  sstC: z.number().nullable(),
  chlMgM3: z.number().nullable(),
  currentSpeedMs: z.number().nullable(),
  /** The direction that the water flows toward, clockwise from north. */
  currentDirDeg: z.number().nullable(),
  depthM: z.number().nullable(),
  observations: z.object({
    vis: observationSchema.nullable(),
    sst: observationSchema.nullable(),
    chl: observationSchema.nullable(),
    currents: observationSchema.nullable(),
  }),
});
export type PointSample = z.infer<typeof pointSampleSchema>;

const historyDaySchema = z.object({
  date: dataDateSchema,
  visM: z.number().nullable(),
  visQuality: visibilityQualitySchema,
  sstC: z.number().nullable(),
});
export type HistoryDay = z.infer<typeof historyDaySchema>;

export const siteHistorySchema = z.array(historyDaySchema).length(HISTORY_DAY_COUNT);

const climatologyMonthSchema = z.object({
  month: z.int().min(1).max(MONTH_COUNT),
  visM: z.number().nullable(),
});
export type ClimatologyMonth = z.infer<typeof climatologyMonthSchema>;

export const siteClimatologySchema = z.array(climatologyMonthSchema).length(MONTH_COUNT);
