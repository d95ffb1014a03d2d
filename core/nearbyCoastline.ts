// The basemap's coastline around one position. Points are in tile units at BASEMAP_MAX_ZOOM.
import { BASEMAP_MAX_ZOOM } from "./basemap";
import { isOnLand, type LandTile, type TilePoint } from "./basemapLand";
import { wrapLongitude, type BoundingBox, type Position } from "./geography";
import { projectLatitude, unprojectLongitude } from "./mercatorGrid";
import { wrapToModulus } from "./numbers";
import type { TileCoordinates } from "./tileCoordinates";

const TILES_PER_SIDE = 2 ** BASEMAP_MAX_ZOOM;
const SECTOR_COUNT = 128;

/** Both ends are relative to the origin of the search. */
interface Edge {
  start: TilePoint;
  end: TilePoint;
}

/** Takes the short way round, so that offsets are continuous across 180°. */
function getEastwardOffset(fromLon: number, toLon: number): number {
  return (wrapLongitude(toLon - fromLon) / 360) * TILES_PER_SIDE;
}

function projectIntoTile(tile: TileCoordinates, { lat, lon }: Position): TilePoint {
  return {
    x: getEastwardOffset(unprojectLongitude(tile.x / TILES_PER_SIDE), lon),
    y: projectLatitude(lat) * TILES_PER_SIDE - tile.y,
  };
}

function projectFromOrigin(origin: Position, { lat, lon }: Position): TilePoint {
  return {
    x: getEastwardOffset(origin.lon, lon),
    y: (projectLatitude(lat) - projectLatitude(origin.lat)) * TILES_PER_SIDE,
  };
}

/**
 * Lists the edges that reach into both `box` and the tile's own square. The second condition drops
 * the edges that close a clipped polygon: they run through the tile's buffer and are not coastline.
 */
function listEdges(tile: LandTile, origin: Position, box: BoundingBox): Edge[] {
  const [west, south, east, north] = box;
  const northWest = projectIntoTile(tile, { lat: north, lon: west });
  const southEast = projectIntoTile(tile, { lat: south, lon: east });
  const left = Math.max(northWest.x, 0);
  const top = Math.max(northWest.y, 0);
  const right = Math.min(southEast.x, 1);
  const bottom = Math.min(southEast.y, 1);
  const originPoint = projectIntoTile(tile, origin);
  const subtractOrigin = ({ x, y }: TilePoint) => ({ x: x - originPoint.x, y: y - originPoint.y });

  const edges: Edge[] = [];
  for (const ring of tile.rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      const isOutside =
        (start.x < left && end.x < left) ||
        (start.x > right && end.x > right) ||
        (start.y < top && end.y < top) ||
        (start.y > bottom && end.y > bottom);
      if (!isOutside) edges.push({ start: subtractOrigin(start), end: subtractOrigin(end) });
    }
  }
  return edges;
}

/** Returns where `edge` meets the line from the origin (0) through `target` (1), or else NaN. */
function getCrossingFraction({ start, end }: Edge, target: TilePoint): number {
  // The sign of a cross product tells on which side of the line an end lies.
  const startSide = target.x * start.y - target.y * start.x;
  const endSide = target.x * end.y - target.y * end.x;
  if (startSide > 0 === endSide > 0) return NaN;
  return (start.x * end.y - start.y * end.x) / (endSide - startSide);
}

function getSectorIndex({ x, y }: TilePoint): number {
  return Math.floor((Math.atan2(y, x) / (2 * Math.PI) + 0.5) * SECTOR_COUNT) % SECTOR_COUNT;
}

/** Groups edges by their direction from the origin, so that a line is tested against one group. */
function groupEdgesBySector(edges: Edge[]): Edge[][] {
  const sectors = Array.from({ length: SECTOR_COUNT }, (): Edge[] => []);
  for (const edge of edges) {
    const { start, end } = edge;
    const isAngleIncreasing = start.x * end.y > start.y * end.x;
    const firstIndex = getSectorIndex(isAngleIncreasing ? start : end);
    const lastIndex = getSectorIndex(isAngleIncreasing ? end : start);
    const sectorCount = wrapToModulus(lastIndex - firstIndex, SECTOR_COUNT) + 1;
    for (let offset = 0; offset < sectorCount; offset += 1) {
      sectors[(firstIndex + offset) % SECTOR_COUNT].push(edge);
    }
  }
  return sectors;
}

/**
 * Returns a predicate that is true if `target` is in water and the straight line to it crosses no
 * coastline after its first `ignoredFraction`. `landTiles` must cover `box`, and `box` the line.
 */
export function createOpenWaterPredicate(
  origin: Position,
  box: BoundingBox,
  landTiles: LandTile[],
) {
  const sectors = groupEdgesBySector(landTiles.flatMap((tile) => listEdges(tile, origin, box)));
  const isOriginOnLand = isOnLand(landTiles, origin);

  return (target: Position, ignoredFraction: number): boolean => {
    const targetPoint = projectFromOrigin(origin, target);
    const crossingFractions = sectors[getSectorIndex(targetPoint)]
      .map((edge) => getCrossingFraction(edge, targetPoint))
      .filter((fraction) => fraction >= 0 && fraction <= 1);
    if (crossingFractions.length === 0) return !isOriginOnLand;
    return Math.max(...crossingFractions) <= ignoredFraction && !isOnLand(landTiles, target);
  };
}
