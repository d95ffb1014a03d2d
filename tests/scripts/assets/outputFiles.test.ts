import { mkdtempSync, rmSync, utimesSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeEach, expect, it } from "vitest";
import { isOutputCurrent, writeFileAtomically } from "../../../scripts/assets/outputFiles";

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "photic-assets-"));
  return () => rmSync(directory, { recursive: true });
});

function createFile(relativePath, modifiedAt) {
  const path = join(directory, relativePath);
  writeFileAtomically(path, "content");
  utimesSync(path, new Date(modifiedAt), new Date(modifiedAt));
  return path;
}

it("treats a missing output as outdated", () => {
  expect(isOutputCurrent(join(directory, "page.html"), [])).toBe(false);
});

it("treats an output that is newer than its input as current", () => {
  expect(
    isOutputCurrent(createFile("page.html", "2100-01-02"), [createFile("main.ts", "2100-01-01")]),
  ).toBe(true);
});

it("treats an output as outdated when a file nested in an input directory is newer", () => {
  createFile("source/worker/main.ts", "2100-01-03");

  expect(isOutputCurrent(createFile("page.html", "2100-01-02"), [join(directory, "source")])).toBe(
    false,
  );
});
