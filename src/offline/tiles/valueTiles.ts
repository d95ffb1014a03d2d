import { attempt } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { TileCache } from "@/offline/cache/tileCache";
import type { ValueLayerId } from "@core/layers";
import { formatTilePath, type TileKey } from "@core/tileKey";
import { VALUE_ENCODINGS } from "@core/valueEncoding";
import { decodeValueTile, type ValueTile } from "@core/valueTile";
import type { TileFetcher } from "./tileFetcher";
import type { TileLoader } from "./tileLoader";

/** About 6 MB: every layer of a readout, and the neighbours that "clearest nearby" searches. */
const MAX_DECODED_TILE_COUNT = 24;

export type ValueTileKey = TileKey & { layerId: ValueLayerId };
type ValueTileResult = ValueTile | "empty" | "unavailable";

interface ValueTileDependencies {
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  tileLoader: TileLoader;
}

/** Provides decoded value tiles for the readouts. */
export function createValueTiles({ tileCache, tileFetcher, tileLoader }: ValueTileDependencies) {
  const decodedTiles = new LRUCache<string, ValueTile>({ max: MAX_DECODED_TILE_COUNT });

  async function decodeTile(key: ValueTileKey, bytes: Uint8Array): Promise<ValueTileResult> {
    const path = formatTilePath(key);
    const { bandCount } = VALUE_ENCODINGS[key.layerId];
    // A concurrent read may have decoded the tile while this one waited for its bytes.
    const [, tile] = attempt(() => decodedTiles.get(path) ?? decodeValueTile(bytes, bandCount));
    if (tile) decodedTiles.set(path, tile);
    else await tileLoader.discardTile(key);
    return tile ?? "unavailable";
  }

  async function readCachedTile(key: ValueTileKey): Promise<ValueTileResult> {
    const decodedTile = decodedTiles.get(formatTilePath(key));
    if (decodedTile && tileCache.findTile(key)) return decodedTile;

    const cachedTile = await tileCache.readTileBytes(key);
    if (!cachedTile) return "unavailable";
    return cachedTile.status === "empty" ? "empty" : decodeTile(key, cachedTile.content);
  }

  /** Never rejects. */
  async function readValueTile(
    key: ValueTileKey,
    { isCacheOnly = false, signal }: { isCacheOnly?: boolean; signal?: AbortSignal } = {},
  ): Promise<ValueTileResult> {
    const cachedTile = await readCachedTile(key);
    if (cachedTile !== "unavailable" || isCacheOnly) return cachedTile;

    const result = await tileFetcher.fetchTile(key, "screen", signal);
    if (result.status === "loaded") return decodeTile(key, result.bytes);
    return result.status === "empty" ? "empty" : "unavailable";
  }

  return { readValueTile };
}

export type ValueTiles = ReturnType<typeof createValueTiles>;
