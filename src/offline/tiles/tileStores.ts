import { createTileCache, type TileCacheDependencies } from "@/offline/cache/tileCache";
import type { BaseStores } from "@/services/baseStores";
import { createCachedPoints } from "./cachedPoints";
import { createTileFetcher } from "./tileFetcher";
import { createTileLoader } from "./tileLoader";
import { createValueTiles } from "./valueTiles";
import { createViewCaching } from "./viewCaching";

type TileStoreDependencies = TileCacheDependencies &
  Pick<BaseStores, "api" | "connectivity" | "premium">;

/** Imports nothing from React Native, so that benchmarks and tests with the server run it in Node. */
export function createTileStores(dependencies: TileStoreDependencies) {
  const tileCache = createTileCache(dependencies);
  const tileFetcher = createTileFetcher({ ...dependencies, tileCache });
  const tileLoader = createTileLoader({ ...dependencies, tileCache, tileFetcher });
  const valueTiles = createValueTiles({ tileCache, tileFetcher, tileLoader });
  const cachedPoints = createCachedPoints({ ...dependencies, tileCache, valueTiles });
  const viewCaching = createViewCaching({ ...dependencies, tileCache, tileFetcher, tileLoader });
  return { tileCache, tileFetcher, tileLoader, valueTiles, cachedPoints, viewCaching };
}
