import { readFileSync } from "node:fs";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { createBasemap } from "@/chart/basemap";
import { createBundledBasemapSource } from "@/chart/bundledBasemapSource";
import { isInsideRings, readLandRings } from "@core/basemapLand";

jest.mock("@assets/generated/basemap.pmtiles", () => 1);
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-file-system", () => ({ File: jest.fn(), FileMode: { ReadOnly: "r" } }));

const ARCHIVE_BYTES = new Uint8Array(readFileSync("assets/generated/basemap.pmtiles"));
const SAHARA_TILE = { z: 7, x: 68, y: 55 };
const PACIFIC_TILE = { z: 7, x: 21, y: 71 };

const downloadAsync = jest.fn();

/** Refuses write access, as a file in the iOS app bundle does. */
function openArchive(mode) {
  if (mode !== "r") throw new Error(`mode must be "r", received ${mode}`);
  return {
    offset: 0,
    readBytes(length) {
      return ARCHIVE_BYTES.slice(this.offset, this.offset + length);
    },
  };
}

beforeEach(() => {
  downloadAsync.mockResolvedValue({ localUri: "file:///bundle/basemap.pmtiles" });
  Asset.fromModule.mockReturnValue({ downloadAsync });
  File.mockImplementation(() => ({ open: openArchive }));
});

it("reads a land tile through range reads", async () => {
  const bytes = await createBasemap(createBundledBasemapSource()).readTile(SAHARA_TILE);

  expect(isInsideRings(readLandRings(bytes), { x: 0.5, y: 0.5 })).toBe(true);
});

it("returns null for a tile of open ocean", async () => {
  expect(await createBasemap(createBundledBasemapSource()).readTile(PACIFIC_TILE)).toBeNull();
});

it("recovers after the asset failed to load once", async () => {
  downloadAsync.mockRejectedValueOnce(new Error("the disk is full"));
  const basemap = createBasemap(createBundledBasemapSource());
  await expect(basemap.readTile(SAHARA_TILE)).rejects.toThrow("the disk is full");

  expect(await basemap.readTile(SAHARA_TILE)).toBeInstanceOf(Uint8Array);
});
