// Schemas of URL parameters. A 400 response is a parameter's name followed by its message.
import { z } from "zod";

// Number() alone would also accept "", " " and "0x10".
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DIGITS_PATTERN = /^\d+$/;

/** PostgreSQL has no year 0. */
const MIN_DATE = "0001-01-01";

function createNumberParameter(pattern: RegExp, schema: z.ZodNumber) {
  return z.preprocess(
    (text) => (typeof text === "string" && pattern.test(text) ? Number(text) : text),
    schema,
  );
}

function createDegreesParameter(limit: number) {
  const schema = z.number(`must be a number from -${limit} to ${limit}`).min(-limit).max(limit);
  return createNumberParameter(DECIMAL_PATTERN, schema);
}

export const positionQuerySchema = z.object({
  lat: createDegreesParameter(90),
  lon: createDegreesParameter(180),
});

export const tileIndexParameterSchema = createNumberParameter(
  DIGITS_PATTERN,
  z.int("must be a non-negative integer").nonnegative(),
);

export const dateParameterSchema = z.iso
  .date({ error: "must be a calendar date in the form YYYY-MM-DD", abort: true })
  .refine((date) => date >= MIN_DATE, `must not be before ${MIN_DATE}`);
