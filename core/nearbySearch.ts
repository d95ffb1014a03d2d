// The search behind "Clearest nearby". docs/visibility.md states its rules.
import { getDistance, getRhumbLineBearing } from "geolib";
import type { LandTile } from "./basemapLand";
import { expandBoundingBox, getLongitudeSpan, type BoundingBox, type Position } from "./geography";
import { createOpenWaterPredicate } from "./nearbyCoastline";
import { roundToDecimals } from "./numbers";
import { sampleCell, type CellSample } from "./pointSampler";
import type { TileCoordinates } from "./tileCoordinates";
import { getCellCenter, getCellsPerDegree, locateCell, type CellLocation } from "./valueGrid";
import type { ValueTile } from "./valueTile";
import { estimateVisibilityM } from "./visibility";

export const SEARCH_RADIUS_M = 25_000;
const MIN_IMPROVEMENT_M = 2;
const TIE_TOLERANCE_M = 1;

/** Lets a search start from a beach, or from water that the basemap draws as land. */
const IGNORED_SHORE_DISTANCE_M = 500;

export interface VisibilityTile extends TileCoordinates {
  values: ValueTile;
}

export interface NearbySearch {
  origin: Position;
  /** Null under cloud, where any observed cell is an improvement. */
  originVisM: number | null;
  /** The zoom of `visibilityTiles`. */
  zoom: number;
  /** A cell that was carried forward for longer counts as having no data. */
  maxAgeDays: number;
  /** The tiles over `getSearchBox(origin)`. An omitted tile has no data. */
  visibilityTiles: VisibilityTile[];
  /** The basemap tiles over `getSearchBox(origin)`. An omitted tile has no land. */
  landTiles: LandTile[];
}

interface Candidate {
  /** The centre of the cell. */
  position: Position;
  visM: number;
  ageDays: number;
  distanceM: number;
}

export interface NearbyCell extends Candidate {
  bearingDeg: number;
}

export function getSearchBox({ lat, lon }: Position): BoundingBox {
  return expandBoundingBox([lon, lat, lon, lat], SEARCH_RADIUS_M / 1000);
}

/** Rounds, because 16.4 - 14.4 is below 2 in floating point. */
function getDifferenceM(visM: number, otherVisM: number): number {
  return roundToDecimals(visM - otherVisM, 1);
}

function readCell(search: NearbySearch, { tile, cellIndex }: CellLocation): CellSample | null {
  const values = search.visibilityTiles.find(({ x, y }) => x === tile.x && y === tile.y)?.values;
  const cell = values && sampleCell("vis", values, cellIndex);
  return cell && cell.ageDays <= search.maxAgeDays ? cell : null;
}

function listCellLocations(box: BoundingBox, zoom: number): CellLocation[] {
  const [west, south, , north] = box;
  const cellSpanDeg = 1 / getCellsPerDegree(zoom);
  const firstCenter = getCellCenter(locateCell({ lat: north, lon: west }, zoom));
  const rowCount = Math.ceil((north - south) / cellSpanDeg) + 1;
  const columnCount = Math.ceil(getLongitudeSpan(box) / cellSpanDeg) + 1;
  return Array.from({ length: rowCount * columnCount }, (_, index) => {
    const lat = firstCenter.lat - Math.floor(index / columnCount) * cellSpanDeg;
    const lon = firstCenter.lon + (index % columnCount) * cellSpanDeg;
    return locateCell({ lat, lon }, zoom);
  });
}

/** Lists the undilated cells in range that improve on the origin, whatever land lies between. */
function listCandidates(search: NearbySearch, box: BoundingBox): Candidate[] {
  const { origin, originVisM } = search;
  return listCellLocations(box, search.zoom).flatMap((location) => {
    const cell = readCell(search, location);
    if (!cell || cell.isDilated) return [];

    const visM = estimateVisibilityM(cell.values[0]);
    if (originVisM !== null && getDifferenceM(visM, originVisM) < MIN_IMPROVEMENT_M) return [];

    const position = getCellCenter(location);
    const distanceM = getDistance(origin, position);
    return distanceM <= SEARCH_RADIUS_M
      ? [{ position, visM, ageDays: cell.ageDays, distanceM }]
      : [];
  });
}

/** Returns null when no reachable cell is clearer than the origin by `MIN_IMPROVEMENT_M`. */
export function findClearestNearby(search: NearbySearch): NearbyCell | null {
  const box = getSearchBox(search.origin);
  const hasOpenWater = createOpenWaterPredicate(search.origin, box, search.landTiles);
  const isReachable = ({ position, distanceM }: Candidate) =>
    hasOpenWater(position, IGNORED_SHORE_DISTANCE_M / distanceM);

  // The coastline test is the costly step, so each pass sorts first and stops at its first match.
  const candidates = listCandidates(search, box).sort((left, right) => right.visM - left.visM);
  const clearestIndex = candidates.findIndex(isReachable);
  if (clearestIndex === -1) return null;

  const clearest = candidates[clearestIndex];
  const nearerTies = candidates
    .slice(clearestIndex + 1)
    .filter(({ visM }) => getDifferenceM(clearest.visM, visM) <= TIE_TOLERANCE_M)
    .filter(({ distanceM }) => distanceM < clearest.distanceM)
    .sort((left, right) => left.distanceM - right.distanceM);
  const result = nearerTies.find(isReachable) ?? clearest;
  return { ...result, bearingDeg: getRhumbLineBearing(search.origin, result.position) };
}
