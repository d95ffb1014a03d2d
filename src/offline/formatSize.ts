import { formatByteSize, joinQuantity } from "@/i18n/quantities";

/** "48 MB" */
export function formatSize(sizeBytes: number): string {
  return joinQuantity(formatByteSize(sizeBytes));
}
