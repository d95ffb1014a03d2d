import { Asset } from "expo-asset";
import type { Source } from "pmtiles";
import basemapAsset from "@assets/generated/basemap.pmtiles";

/** Holds the whole archive in memory, so that it works offline like the phone's bundled file. */
export function createBrowserBasemapSource(): Source {
  const { uri } = Asset.fromModule(basemapAsset);
  const archive = fetch(uri).then((response) => response.arrayBuffer());
  return {
    getKey: () => uri,
    getBytes: async (offset, length) => ({ data: (await archive).slice(offset, offset + length) }),
  };
}
