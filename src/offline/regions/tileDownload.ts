import { sortBy, sumBy } from "es-toolkit";
import pLimit from "p-limit";
import type { TileCache } from "@/offline/cache/tileCache";
import type { TileFetcher } from "@/offline/tiles/tileFetcher";
import type { LayerId } from "@core/layers";
import type { TileKey } from "@core/tileKey";
import { ESTIMATED_TILE_BYTES } from "./regionTiles";

/** One below the fetcher's limit, so that a download never occupies every connection. */
const MAX_CONCURRENT_TILES = 4;

/** Most important first, for a download that the connection cuts short. */
const LAYER_ORDER: LayerId[] = ["vis", "sst", "currents", "chl", "bathy", "truecolor"];

export interface RegionProgress {
  /** The share of the tiles that have been requested or were already cached, from 0 to 1. */
  fraction: number;
  savedBytes: number;
  /** `savedBytes` plus the estimate for the remaining tiles. */
  expectedBytes: number;
}

interface TileDownload {
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  keys: TileKey[];
  signal: AbortSignal;
  onProgress(progress: RegionProgress): void;
}

/** Fetches the tiles of `keys` that are not cached. It stops early when one cannot be stored. */
export async function downloadMissingTiles(download: TileDownload) {
  const { tileCache, tileFetcher, keys, signal, onProgress } = download;
  const getCachedBytes = (key: TileKey) => tileCache.findTile(key)?.bytes ?? 0;
  const missingKeys = sortBy(
    keys.filter((key) => !tileCache.findTile(key)),
    [(key) => LAYER_ORDER.indexOf(key.layerId), "z"],
  );
  let savedBytes = sumBy(keys, getCachedBytes);
  let remainingBytes = sumBy(missingKeys, (key) => ESTIMATED_TILE_BYTES[key.layerId]);
  let remainingCount = missingKeys.length;
  let isStorageFull = false;

  function reportProgress(): void {
    const fraction = 1 - remainingCount / keys.length;
    onProgress({ fraction, savedBytes, expectedBytes: savedBytes + remainingBytes });
  }

  async function downloadTile(key: TileKey): Promise<void> {
    if (isStorageFull) return;
    // The chart may have cached the tile since the download began.
    const result = tileCache.findTile(key)
      ? null
      : await tileFetcher.fetchTile(key, "download", signal);
    if (signal.aborted) return;
    if (result?.status === "loaded" && !tileCache.findTile(key)) isStorageFull = true;

    savedBytes += getCachedBytes(key);
    remainingBytes -= ESTIMATED_TILE_BYTES[key.layerId];
    remainingCount -= 1;
    // After a lost connection the remaining tiles fail at once, which must not fill the bar.
    if (result?.status !== "failed") reportProgress();
  }

  reportProgress();
  const limitConcurrency = pLimit(MAX_CONCURRENT_TILES);
  await Promise.all(missingKeys.map((key) => limitConcurrency(downloadTile, key)));
  return { isStorageFull };
}
