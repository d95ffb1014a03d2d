// The parts of the Copernicus Marine catalogue that the client reads.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { z } from "zod";

dayjs.extend(utc);

/** `new Date` would read a timestamp without an offset as local time. */
const optionalTimestampSchema = z
  .string()
  .transform((text) => dayjs.utc(text).toDate())
  .pipe(z.date())
  .nullish();

export const clientsConfigSchema = z.object({
  catalogues: z.array(z.object({ stacRoot: z.string() })).min(1),
});

export const productSchema = z.object({
  links: z.array(z.object({ rel: z.string(), href: z.string() })),
});

/** Times are in milliseconds since 1970. */
const timeCoordinatesSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("minMaxStep"), min: z.number(), step: z.number(), len: z.int() }),
  z.object({ type: z.literal("explicit"), values: z.array(z.number()) }),
]);

const storeAssetSchema = z.object({
  href: z.string(),
  // A static part of a dataset, such as its bathymetry, has no time axis.
  viewDims: z.object({ time: z.object({ coords: timeCoordinatesSchema }).optional() }).optional(),
});

export const itemSchema = z.object({
  properties: z.object({
    admp_in_preparation: z.boolean().nullish(),
    admp_released_date: optionalTimestampSchema,
    admp_retired_date: optionalTimestampSchema,
    admp_updating_start_date: optionalTimestampSchema,
    admp_valid_start_date: optionalTimestampSchema,
    admp_valid_start_index: z.int().nullish(),
  }),
  assets: z.object({ timeChunked: storeAssetSchema.optional() }),
});

export type ItemProperties = z.infer<typeof itemSchema>["properties"];
export type TimeCoordinates = z.infer<typeof timeCoordinatesSchema>;
