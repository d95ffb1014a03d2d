import { orderBy, range } from "es-toolkit";
import type { TileCache } from "@/offline/cache/tileCache";
import { canUseLayer } from "@/premium/accessRules";
import type { BaseStores } from "@/services/baseStores";
import type { PointSample } from "@core/apiSchemas";
import { addDays, type DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { VALUE_LAYER_IDS, type ValueLayerId } from "@core/layers";
import { buildPointSample, sampleCell, type PointCells } from "@core/pointSampler";
import { getTileZoom } from "@core/tileKey";
import { locateCell } from "@core/valueGrid";
import { MAX_AGE_DAYS } from "@core/valueTile";
import type { ValueTileKey, ValueTiles } from "./valueTiles";

export interface CachedPoint {
  sample: PointSample;
  /** The layers that were read from a tile below their `maxZoom`. */
  coarseLayerIds: ValueLayerId[];
  /** The entitled layers without a cached tile at the position. */
  uncachedLayerIds: ValueLayerId[];
}

interface CachedPointOptions {
  pickedDate?: DataDate;
  layerIds?: readonly ValueLayerId[];
  /** Keeps a finer tile from being read in place of the newer day that the chart draws. */
  chartZoom?: number;
}

interface CachedPointDependencies extends Pick<BaseStores, "catalog" | "connectivity" | "premium"> {
  tileCache: TileCache;
  valueTiles: ValueTiles;
}

/** The offline counterpart of `GET /point`. It never uses the network. */
export function createCachedPoints(dependencies: CachedPointDependencies) {
  const { catalog, connectivity, premium, tileCache, valueTiles } = dependencies;

  function listUsableDates(layerId: ValueLayerId, pickedDate?: DataDate): (DataDate | null)[] {
    if (layerId === "bathy") return [null];
    const dates = tileCache.listDates(layerId);
    if (!pickedDate) return dates;

    const firstDate = addDays(pickedDate, -MAX_AGE_DAYS);
    return dates.filter((date) => date >= firstDate && date <= pickedDate);
  }

  /** Lists the cached tiles that contain `position`, best first. */
  function listCandidateKeys(
    layerId: ValueLayerId,
    position: Position,
    { pickedDate, chartZoom = Infinity }: CachedPointOptions,
  ) {
    const dates = listUsableDates(layerId, pickedDate);
    const maxZoom = catalog.getMaxZoom(layerId);
    const keys = range(maxZoom + 1)
      .map((zoom) => locateCell(position, zoom).tile)
      .flatMap(({ z, x, y }) => dates.map((date): ValueTileKey => ({ layerId, date, z, x, y })))
      .filter(tileCache.findTile);

    // The order follows the chart, which falls back to a finer, older day only without a server.
    const isDateFixed = pickedDate !== undefined || connectivity.isServerReachable();
    if (isDateFixed) return orderBy(keys, ["date", "z"], ["desc"]);

    const drawnZoom = getTileZoom({ id: layerId, maxZoom }, chartZoom);
    return orderBy(keys, [({ z }) => Math.min(z, drawnZoom), "date", "z"], ["desc"]);
  }

  async function readLayerCell(
    layerId: ValueLayerId,
    position: Position,
    options: CachedPointOptions,
  ) {
    for (const key of listCandidateKeys(layerId, position, options)) {
      const tile = await valueTiles.readValueTile(key, { isCacheOnly: true });
      if (tile === "unavailable") continue;
      const { cellIndex } = locateCell(position, key.z);
      return { key, cell: tile === "empty" ? null : sampleCell(layerId, tile, cellIndex) };
    }
    return null;
  }

  async function readCachedPoint(
    position: Position,
    { pickedDate, chartZoom, layerIds = VALUE_LAYER_IDS }: CachedPointOptions = {},
  ): Promise<CachedPoint> {
    await tileCache.indexLoaded;
    const cells: PointCells = {};
    const coarseLayerIds: ValueLayerId[] = [];
    const uncachedLayerIds: ValueLayerId[] = [];

    for (const layerId of layerIds) {
      if (!canUseLayer(layerId, premium.state.isPremium)) continue;
      const reading = await readLayerCell(layerId, position, { pickedDate, chartZoom });
      if (!reading) {
        uncachedLayerIds.push(layerId);
        continue;
      }
      const { key, cell } = reading;
      if (key.z < catalog.getMaxZoom(layerId)) coarseLayerIds.push(layerId);
      if (layerId === "bathy") cells.bathy = cell;
      else if (key.date) cells[layerId] = { tileDate: key.date, cell };
    }
    const sample = buildPointSample(position, cells, pickedDate);
    return { sample, coarseLayerIds, uncachedLayerIds };
  }

  return { readCachedPoint };
}

export type CachedPoints = ReturnType<typeof createCachedPoints>;
