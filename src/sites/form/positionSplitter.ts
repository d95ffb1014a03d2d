import { isEqual, range, uniqBy } from "es-toolkit";
import { normalizeSymbols, parseCoordinate, type Axis } from "./coordinateParser";

export type PositionText = Record<Axis, string>;

/** Bounds the search, which parses both sides of every index. */
const MAX_POSITION_LENGTH = 100;

const LABELLED_POSITION_PATTERN = /^LAT[A-Z]*\.? ?[:=]?(.+)(?:LON|LNG)[A-Z]*\.? ?[:=]?(.+)$/;
const BRACKETED_POSITION_PATTERN = /^\((.*)\)$/;
const LEADING_SEPARATOR_PATTERN = /^ ?[,;/]? ?/;
const LETTER_PATTERN = /[NSEW]/;
const FRACTION_PATTERN = /[.,]\d/;

/** Lists the halves at each separator, and on each side of a hemisphere letter. */
function listHalves(text: string): [first: string, second: string][] {
  return range(1, text.length).flatMap((index) => {
    const remainder = text.slice(index);
    const second = remainder.replace(LEADING_SEPARATOR_PATTERN, "");
    const isBoundary = second !== remainder || LETTER_PATTERN.test(text[index - 1] + text[index]);
    const first = text.slice(0, index).trim();
    return isBoundary && !first.endsWith(",") ? [[first, second]] : [];
  });
}

/** The latitude comes first unless the hemisphere letters say otherwise. */
function assignAxes([first, second]: [string, string]): PositionText {
  return /[EW]/.test(first) ? { lat: second, lon: first } : { lat: first, lon: second };
}

function isUnambiguousPosition(text: PositionText): boolean {
  const lat = parseCoordinate(text.lat, "lat");
  const lon = parseCoordinate(text.lon, "lon");
  if ("error" in lat || "error" in lon || !isEqual(lat.notation, lon.notation)) return false;

  // Two bare numbers such as "24 61.5" are more likely one coordinate with mistyped minutes.
  const { partCount, hasHemisphere, hasDegreeSign } = lat.notation;
  const hasFractions = FRACTION_PATTERN.test(text.lat) && FRACTION_PATTERN.test(text.lon);
  return partCount > 1 || hasHemisphere || hasDegreeSign || hasFractions;
}

/** Returns the two coordinates in `text`, or null unless it has exactly one reading as a position. */
export function splitPosition(text: string): PositionText | null {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText.length > MAX_POSITION_LENGTH) return null;

  const bareText = normalizedText
    .replace(BRACKETED_POSITION_PATTERN, "$1")
    .replace(LABELLED_POSITION_PATTERN, "$1 $2");
  const candidates = listHalves(normalizeSymbols(bareText)).map(assignAxes);
  const readings = uniqBy(candidates.filter(isUnambiguousPosition), ({ lat }) => lat);
  return readings.length === 1 ? readings[0] : null;
}
