import { FileMode, type FileHandle } from "expo-file-system";
import type { Source } from "pmtiles";
import basemapAsset from "@assets/generated/basemap.pmtiles";
import { loadBundledFile } from "./bundledFile";

/** Reads byte ranges of the bundled archive, which is never loaded whole. */
export function createBundledBasemapSource(): Source {
  // The handle stays open, so reads continue after Android clears its copy from the cache directory.
  let fileHandle: FileHandle | undefined;

  return {
    getKey: () => "basemap",
    async getBytes(offset, length) {
      // The default mode also requests write access, which the iOS app bundle refuses.
      fileHandle ??= (await loadBundledFile(basemapAsset)).open(FileMode.ReadOnly);
      fileHandle.offset = offset;
      return { data: fileHandle.readBytes(length).buffer };
    },
  };
}
