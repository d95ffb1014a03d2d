import { WORLD_BOX, type BoundingBox } from "@core/geography";
import {
  formatTileCoordinates,
  getAncestorTile,
  listChildTiles,
  listTilesInRange,
  type TileCoordinates,
} from "@core/tileCoordinates";
import { getValueTileBounds, getValueTileRange } from "@core/valueGrid";
import { withLayerLock } from "@server/database/layerLock";
import { findTile, insertTiles, listTileCoordinates, type TileSet } from "@server/database/tiles";
import { compact, differenceBy, isEqual, sortBy, uniqBy } from "es-toolkit";
import type { PipelineContext } from "./pipelineContext";

/** A block is one job: 45° × 45°, exactly nine ETOPO files. */
const BLOCK_ZOOM = 2;
/** A section is one transaction: a tile of this zoom with all its descendants. */
const SECTION_ZOOM = 4;

const BATHYMETRY_TILES: TileSet = { layerId: "bathy", date: null };

function getBlock(section: TileCoordinates): TileCoordinates {
  return getAncestorTile(section, Math.min(BLOCK_ZOOM, section.z));
}

function getDegreesFromEquator(tile: TileCoordinates): number {
  const [, south, , north] = getValueTileBounds(tile);
  return Math.abs((south + north) / 2);
}

async function listMissingSections({ database, sources }: PipelineContext, box: BoundingBox) {
  const zoom = Math.min(SECTION_ZOOM, sources.bathy.maxZoom);
  const sections = listTilesInRange(getValueTileRange(box, zoom));
  const storedSections = await listTileCoordinates(database, BATHYMETRY_TILES, zoom);
  return differenceBy(sections, storedSections, formatTileCoordinates);
}

/** Builds each ancestor of `section` whose four children are stored. */
async function storeAncestors(context: PipelineContext, section: TileCoordinates): Promise<void> {
  const { database, tileBuilder } = context;
  for (let zoom = section.z - 1; zoom >= 0; zoom--) {
    const ancestor = getAncestorTile(section, zoom);
    // A transaction has one connection, so its queries run in sequence.
    const children = [];
    for (const child of listChildTiles(ancestor)) {
      children.push(await findTile(database, BATHYMETRY_TILES, child));
    }
    if (children.includes(undefined)) return;

    const tile = await tileBuilder.buildParent("bathy", ancestor, compact(children));
    await insertTiles(database, BATHYMETRY_TILES, [tile]);
  }
}

async function importSection(context: PipelineContext, section: TileCoordinates): Promise<void> {
  const { database, sources, gridPool, tileBuilder } = context;
  const { maxZoom } = sources.bathy;
  const tiles = await gridPool.withGrids(async (createGrid) => {
    const grid = await sources.bathy.readDepth(getValueTileBounds(section), createGrid);
    return tileBuilder.buildPyramid({ layerId: "bathy", maxZoom, grids: [grid] }, section);
  });

  // The ancestors share the transaction, so an interrupted import never leaves one unbuilt.
  await database.transaction().execute(async (transaction) => {
    await insertTiles(transaction, BATHYMETRY_TILES, tiles);
    await storeAncestors({ ...context, database: transaction }, section);
  });
}

/** Lists the blocks in which part of `box` is not imported yet, low latitudes first. */
export async function listMissingBathymetryBlocks(
  context: PipelineContext,
  box = WORLD_BOX,
): Promise<TileCoordinates[]> {
  const sections = await listMissingSections(context, box);
  return sortBy(uniqBy(sections.map(getBlock), formatTileCoordinates), [getDegreesFromEquator]);
}

/** Imports the sections of `block` that intersect `box` and are not stored yet. */
export function importBathymetryBlock(
  context: PipelineContext,
  block: TileCoordinates,
  box = WORLD_BOX,
): Promise<void> {
  return withLayerLock(context.database, "bathy", async (connection) => {
    const lockedContext = { ...context, database: connection };
    for (const section of await listMissingSections(lockedContext, box)) {
      if (isEqual(getBlock(section), block)) await importSection(lockedContext, section);
    }
  });
}
