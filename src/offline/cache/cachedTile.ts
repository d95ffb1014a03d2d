import type { TileKey } from "@core/tileKey";

/** An entry of the cache index. A change replaces the entry, which the eviction queue relies on. */
export interface CachedTile {
  readonly key: TileKey;
  /** Relative to the tile directory, whose own path changes when iOS updates the app. */
  readonly filePath: string;
  /** 0 for a published tile without data, which has no file. */
  readonly bytes: number;
  readonly fetchedAtMs: number;
  readonly lastViewedAtMs: number;
  /** The stored record that holds this entry. */
  readonly shardIndex: number;
}
