import { delay } from "es-toolkit";
import { formatPosition } from "@/i18n/coordinates";
import type { PickedDocument } from "@/services/services";
import {
  collectNameKeys,
  createUniqueDraftSchema,
  getNameKey,
  MAX_NOTES_LENGTH,
  MAX_SITE_COUNT,
  textErrorSchema,
  type SiteDraft,
  type TextError,
} from "@/sites/siteSchema";
import type { SiteStore } from "@/sites/siteStore";
import { positionSchema } from "@core/geography";
import { BYTES_PER_MB } from "@core/numbers";
import { parseWaypoint } from "./waypointParser";
import { findWaypointElements, type ScanFailure } from "./waypointScanner";

export const MAX_GPX_SIZE_MB = 20;

const WAYPOINTS_PER_YIELD = 50;

/** Once the list is full, waypoints from this index on are counted without being parsed. */
const MAX_ITEMIZED_WAYPOINT_COUNT = 1000;

/** Decoding as UTF-8 puts this character in place of each byte of another encoding. */
const REPLACEMENT_CHARACTER = "\uFFFD";

type SkipReason = TextError | "malformed" | "invalidPosition" | "notUtf8" | "overLimit";

export interface WaypointLabel {
  /** Counted from 1 in document order. */
  waypointNumber: number;
  /** Empty when the waypoint has no name or was not parsed. */
  name: string;
}

interface ValidWaypoint {
  draft: SiteDraft;
  /** Whether the notes were truncated to `MAX_NOTES_LENGTH`. */
  isTruncated: boolean;
}

export interface ImportReport {
  added: (WaypointLabel & ValidWaypoint)[];
  skipped: (WaypointLabel & { reason: SkipReason })[];
}

type ImportResult = ImportReport | { failure: ScanFailure | "tooLarge" | "readError" };

function validateWaypoint(
  waypoint: SiteDraft | null,
  draftSchema: ReturnType<typeof createUniqueDraftSchema>,
): ValidWaypoint | { reason: SkipReason } {
  if (!waypoint) return { reason: "malformed" };
  if (!positionSchema.safeParse(waypoint).success) return { reason: "invalidPosition" };

  const { name, notes } = waypoint;
  if ((name + notes).includes(REPLACEMENT_CHARACTER)) return { reason: "notUtf8" };

  // A code point takes at most two UTF-16 units, so the slice decides whether the notes fit.
  const codePoints = Array.from(notes.slice(0, 2 * MAX_NOTES_LENGTH + 1));
  const isTruncated = codePoints.length > MAX_NOTES_LENGTH;
  const { data: draft, error } = draftSchema.safeParse({
    ...waypoint,
    name: name || formatPosition(waypoint),
    notes: isTruncated ? `${codePoints.slice(0, MAX_NOTES_LENGTH - 1).join("")}…` : notes,
  });
  return error
    ? { reason: textErrorSchema.parse(error.issues[0].message) }
    : { draft, isTruncated };
}

async function planImport(elements: string[], savedSites: SiteDraft[]): Promise<ImportReport> {
  const report: ImportReport = { added: [], skipped: [] };
  const nameKeys = collectNameKeys(savedSites);
  const draftSchema = createUniqueDraftSchema(nameKeys);

  for (const [index, element] of elements.entries()) {
    const waypointNumber = index + 1;
    const isFull = savedSites.length + report.added.length >= MAX_SITE_COUNT;
    if (isFull && index >= MAX_ITEMIZED_WAYPOINT_COUNT) {
      report.skipped.push({ waypointNumber, name: "", reason: "overLimit" });
      continue;
    }
    // Yielding lets the interface render during a long import.
    if (waypointNumber % WAYPOINTS_PER_YIELD === 0) await delay(0);

    const waypoint = parseWaypoint(element);
    const validation = validateWaypoint(waypoint, draftSchema);
    const label = { waypointNumber, name: waypoint?.name ?? "" };
    if ("reason" in validation) {
      report.skipped.push({ ...label, reason: validation.reason });
    } else if (isFull) {
      report.skipped.push({ ...label, reason: "overLimit" });
    } else {
      const { name } = validation.draft;
      report.added.push({ waypointNumber, name, ...validation });
      nameKeys.add(getNameKey(name));
    }
  }
  return report;
}

/** Adds the document's waypoints in one write, and rejects when that write fails. */
export async function importGpx(document: PickedDocument, sites: SiteStore): Promise<ImportResult> {
  if (document.sizeBytes > MAX_GPX_SIZE_MB * BYTES_PER_MB) return { failure: "tooLarge" };

  const xml = await document.readText().catch(() => null);
  if (xml === null) return { failure: "readError" };

  const scan = findWaypointElements(xml);
  if ("failure" in scan) return scan;

  const report = await planImport(scan.elements, sites.state.sites);
  if (report.added.length > 0) await sites.addSites(report.added.map(({ draft }) => draft));
  return report;
}
