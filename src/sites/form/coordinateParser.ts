// coordinate-format converts the parts to degrees. It also returns a number for invalid text, for 61
// minutes and for the other axis's letter, so the text is validated here first.
import { CoordinateFormat } from "coordinate-format";
import { z } from "zod";
import { positionSchema, type Position } from "@core/geography";

export type Axis = keyof Position;

export const coordinateErrorSchema = z.enum([
  "required",
  "unreadable",
  "ambiguous",
  "wrongHemisphere",
  "conflictingSigns",
  "minutesOutOfRange",
  "secondsOutOfRange",
  "outOfRange",
  "wholePosition",
]);
type CoordinateError = z.infer<typeof coordinateErrorSchema>;

interface Notation {
  partCount: number;
  hasHemisphere: boolean;
  hasDegreeSign: boolean;
}

type CoordinateResult = { degrees: number; notation: Notation } | { error: CoordinateError };

const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

const HEMISPHERE_LETTERS: Record<Axis, string> = { lat: "NS", lon: "EW" };

/** Keyboards and web pages substitute these characters for the symbols of a coordinate. */
const SYMBOL_REPLACEMENTS: [pattern: RegExp, symbol: string][] = [
  [/\p{Cf}/gu, ""],
  [/\s+/g, " "],
  [/[−–—‐‑]/g, "-"],
  [/[º˚⁰*]/g, "°"],
  [/[′’‘ʹ´`]/g, "'"],
  [/[″”“]|''/g, '"'],
];

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const SECONDS = `(?: ?[':] ?|[ -])${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?[°:] ?|[ -])${NUMBER}(?: ?'|${SECONDS})?`;
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?${NUMBER}(?: ?°|${MINUTES})? ?([NSEW]?)$`,
);

/** "24.50.40" can mean 50.40 minutes, or 50 minutes and 40 seconds. */
const REPEATED_DECIMAL_POINT_PATTERN = /\d\.\d+\.\d/;

const coordinateFormat = new CoordinateFormat();

export function normalizeSymbols(text: string): string {
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, symbol]) => result.replace(pattern, symbol),
    text.toUpperCase(),
  ).trim();
}

function convertToDegrees(text: string, axis: Axis): number | undefined {
  return axis === "lon"
    ? coordinateFormat.parse(text, "0")?.[0]
    : coordinateFormat.parse("0", text)?.[1];
}

/** Parses decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  const normalizedText = normalizeSymbols(text).replaceAll(",", ".");
  if (normalizedText === "") return { error: "required" };
  if (REPEATED_DECIMAL_POINT_PATTERN.test(normalizedText)) return { error: "ambiguous" };

  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { error: "unreadable" };

  const [, leadingLetter, sign, degrees, minutes, seconds, trailingLetter] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  const letter = leadingLetter + trailingLetter;
  if ((sign + letter).length > 1) return { error: "conflictingSigns" };
  if (!HEMISPHERE_LETTERS[axis].includes(letter)) return { error: "wrongHemisphere" };
  if (parts.slice(0, -1).some((part) => part.includes("."))) return { error: "ambiguous" };
  if (Number(minutes) >= MINUTES_PER_DEGREE) return { error: "minutesOutOfRange" };
  if (Number(seconds) >= SECONDS_PER_MINUTE) return { error: "secondsOutOfRange" };

  const angle = convertToDegrees(sign + parts.join(" ") + letter, axis);
  const { data: validAngle } = positionSchema.shape[axis].safeParse(angle);
  if (validAngle === undefined) return { error: "outOfRange" };

  return {
    degrees: validAngle,
    notation: {
      partCount: parts.length,
      hasHemisphere: letter !== "",
      hasDegreeSign: normalizedText.includes("°"),
    },
  };
}
