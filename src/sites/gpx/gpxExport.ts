import XmlBuilder from "fast-xml-builder";
import { getLocalDate } from "@/i18n/dates";
import type { TextDocument } from "@/services/services";
import type { Site } from "@/sites/siteSchema";

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false, format: true });

/** GPX coordinates are of type xsd:decimal, which forbids the exponent of a number such as 1e-7. */
function formatDecimal(value: number): string {
  const [mantissa, exponent] = String(Math.abs(value)).split("e-");
  if (exponent === undefined) return String(value);
  const leadingZeros = "0".repeat(Number(exponent) - 1);
  return `${value < 0 ? "-" : ""}0.${leadingZeros}${mantissa.replace(".", "")}`;
}

/** Returns a GPX 1.1 document with one waypoint per site. */
export function createGpxDocument(sites: readonly Site[]): TextDocument {
  const text = xmlBuilder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Photic",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      wpt: sites.map((site) => ({
        "@_lat": formatDecimal(site.lat),
        "@_lon": formatDecimal(site.lon),
        time: site.createdAt,
        name: site.name,
        desc: site.notes || undefined,
      })),
    },
  });
  return { fileName: `photic-sites-${getLocalDate()}.gpx`, mimeType: "application/gpx+xml", text };
}
