import { EntityDecoder } from "@nodable/entities";
import { attempt } from "es-toolkit";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import type { SiteDraft } from "@/sites/siteSchema";

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  // A name such as "007" is text, and the spaces beside a CDATA section are part of it.
  parseTagValue: false,
  trimValues: false,
  alwaysCreateTextNode: true,
  // The default decoder leaves numeric character references such as "&#233;" in place.
  entityDecoder: new EntityDecoder(),
});

const textElementSchema = z
  .object({ "#text": z.string() })
  .optional()
  .transform((element) => element?.["#text"].trim() ?? "");

/** Software in some locales writes a decimal comma. */
const degreesAttributeSchema = z
  .string()
  .trim()
  .regex(/^[+-]?[\d.,]+(e[+-]?\d+)?$/i)
  .transform((text) => Number(text.replace(",", ".")))
  .catch(NaN);

const waypointSchema = z.object({
  wpt: z.object({
    "@_lat": degreesAttributeSchema,
    "@_lon": degreesAttributeSchema,
    name: textElementSchema,
    desc: textElementSchema,
    cmt: textElementSchema,
  }),
});

/** Returns null for a malformed element. An unreadable coordinate is NaN, and absent text is "". */
export function parseWaypoint(elementXml: string): SiteDraft | null {
  const [, element] = attempt(() => waypointSchema.parse(xmlParser.parse(elementXml)));
  if (!element) return null;

  const { "@_lat": lat, "@_lon": lon, name, desc, cmt } = element.wpt;
  // Many plotters write only a comment, and Garmin's software repeats it as the description.
  const notes = desc.includes(cmt) ? desc : `${desc}\n${cmt}`.trim();
  return { name, notes, lat, lon };
}
