import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

/** A directory's own time counts as well, because it changes when an entry is deleted. */
function getLatestModificationMs(path: string): number {
  const stats = statSync(path);
  const entryNames = stats.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats.mtimeMs,
    ...entryNames.map((name) => getLatestModificationMs(join(path, name))),
  );
}

/** Each of `inputPaths` is a file or a directory. */
export function isOutputCurrent(outputPath: string, inputPaths: string[]): boolean {
  const outputStats = statSync(outputPath, { throwIfNoEntry: false });
  if (!outputStats) return false;
  return inputPaths.every((path) => getLatestModificationMs(path) <= outputStats.mtimeMs);
}

/** A concurrent reader or an interrupted build never sees a partial file. */
export function writeFileAtomically(outputPath: string, content: Uint8Array | string): void {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}
