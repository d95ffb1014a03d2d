import { z } from "zod";
import { formatLatitude, formatLongitude } from "@/i18n/coordinates";
import { createUniqueDraftSchema, type SiteDraft } from "@/sites/siteSchema";
import type { Position } from "@core/geography";
import { coordinateErrorSchema, parseCoordinate, type Axis } from "./coordinateParser";
import { splitPosition, type PositionText } from "./positionSplitter";

export type SiteFormValues = Record<keyof SiteDraft, string>;

export function formatPositionFields(position?: Position): PositionText {
  if (!position) return { lat: "", lon: "" };
  return { lat: formatLatitude(position.lat), lon: formatLongitude(position.lon) };
}

function createCoordinateSchema(axis: Axis, initialPosition?: Position) {
  const initialText = formatPositionFields(initialPosition)[axis];
  return z.string().transform((text, context) => {
    // The initial text is rounded, so parsing it would move the site.
    if (initialPosition && text.trim() === initialText) return initialPosition[axis];

    const result = parseCoordinate(text, axis);
    if ("degrees" in result) return result.degrees;
    context.addIssue(splitPosition(text) ? coordinateErrorSchema.enum.wholePosition : result.error);
    return z.NEVER;
  });
}

/** Parses the form's text into a draft. The message of each issue is an error code. */
export function createSiteFormSchema(
  takenNameKeys: ReadonlySet<string>,
  initialPosition?: Position,
) {
  return createUniqueDraftSchema(takenNameKeys).extend({
    lat: createCoordinateSchema("lat", initialPosition),
    lon: createCoordinateSchema("lon", initialPosition),
  });
}
