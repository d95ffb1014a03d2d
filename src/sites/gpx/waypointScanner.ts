// A plotter's export is mostly track points. Building a tree of them would block the interface,
// so only the text of each waypoint is cut out for the XML parser.

export type ScanFailure = "empty" | "notGpx" | "notUtf8" | "truncated";

const TAG_PREFIX = String.raw`(?:[\w.-]+:)?`;

/** Comments and CDATA sections are matched so that a tag inside one is skipped. */
const TOKEN_PATTERN = new RegExp(
  String.raw`<(?:!--[^]*?(?:-->|$)|!\[CDATA\[[^]*?(?:\]\]>|$)|(/?)${TAG_PREFIX}(wpt|gpx)(?:[\s/][^<>]*)?>)`,
  "g",
);

/** Returns the source text of each `wpt` element, in document order. */
export function findWaypointElements(
  xml: string,
): { elements: string[] } | { failure: ScanFailure } {
  if (!/\S/.test(xml)) return { failure: "empty" };

  const elements: string[] = [];
  let elementStartIndex: number | null = null;
  let hasRoot = false;
  let isRootClosed = false;

  for (const match of xml.matchAll(TOKEN_PATTERN)) {
    const [tag, closingSlash, tagName] = match;
    const isStartTag = closingSlash === "";
    const isEndTag = !isStartTag || tag.endsWith("/>");
    if (tagName === undefined) continue;

    if (tagName === "gpx") {
      hasRoot ||= isStartTag;
      isRootClosed = isEndTag;
      continue;
    }
    if (isStartTag && elementStartIndex !== null) return { failure: "truncated" };
    if (isStartTag) elementStartIndex = match.index;
    if (isEndTag) {
      elements.push(xml.slice(elementStartIndex ?? match.index, match.index + tag.length));
      elementStartIndex = null;
    }
  }

  // UTF-16 that is decoded as UTF-8 has a NUL beside every ASCII character.
  if (!hasRoot) return { failure: xml.includes("<\0g\0p\0x") ? "notUtf8" : "notGpx" };
  return isRootClosed && elementStartIndex === null ? { elements } : { failure: "truncated" };
}
