import { z } from "zod";
import { latitudeSchema, longitudeSchema, type Position } from "@core/geography";

/** About one metre. */
const LINK_DECIMAL_COUNT = 5;

// Number() alone would read an empty parameter as 0.
const decimalSchema = z.string().regex(z.regexes.number).transform(Number);

const linkParametersSchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lon: decimalSchema.pipe(longitudeSchema),
});

export function formatReadoutLink({ lat, lon }: Position): string {
  return `photic://?lat=${lat.toFixed(LINK_DECIMAL_COUNT)}&lon=${lon.toFixed(LINK_DECIMAL_COUNT)}`;
}

/** Returns null unless `lat` and `lon` are both decimal numbers within range. */
export function parseLinkPosition(parameters: unknown): Position | null {
  return linkParametersSchema.safeParse(parameters).data ?? null;
}
