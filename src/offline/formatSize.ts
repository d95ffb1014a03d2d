import { formatByteSize, joinQuantity } from "@/i18n/quantities";

/** "48 MB", with a no-break space. */
export function formatSize(sizeBytes: number): string {
  return joinQuantity(formatByteSize(sizeBytes)).replace(" ", "\u00A0");
}
