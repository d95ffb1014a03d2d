import type { BoundingBox } from "@core/geography";
import { LAYER_DEFINITIONS } from "@core/layers";
import { range } from "es-toolkit";
import { LRUCache } from "lru-cache";
import {
  FILE_SPAN_DEGREES,
  formatEtopoFileName,
  parseEtopoFile,
  type EtopoFile,
  type FileCorner,
} from "./etopoFile";
import type { HttpClient } from "./httpClient";
import { getCellAxes, type SourceGrid } from "./sourceGrid";
import type { BathymetrySource } from "./sources";

/**
 * A block is imported row by row, and a row of its sections overlaps at most two rows of three
 * files. The files, up to 35 MB each, are held in memory, so a killed import leaves none on disk.
 */
const MAX_CACHED_FILE_COUNT = 6;
const CACHE_TTL_MS = 60 * 60_000;

/** Lists the west or south edges of the files that overlap a range of degrees. */
function listFileEdges(startDegrees: number, endDegrees: number): number[] {
  const firstEdge = Math.floor(startDegrees / FILE_SPAN_DEGREES) * FILE_SPAN_DEGREES;
  return range(firstEdge, endDegrees, FILE_SPAN_DEGREES);
}

/** North first, so that the cache evicts the files of a finished row before those of the next. */
function listFileCorners([west, south, east, north]: BoundingBox): FileCorner[] {
  return listFileEdges(south, north)
    .toReversed()
    .flatMap((southEdge) =>
      listFileEdges(west, east).map((westEdge) => ({
        west: westEdge,
        north: southEdge + FILE_SPAN_DEGREES,
      })),
    );
}

/** Writes the cells of `file` that lie inside `box` to `grid`, which covers exactly `box`. */
async function copyDepths(file: EtopoFile, box: BoundingBox, grid: SourceGrid): Promise<void> {
  const [west, , , north] = box;
  const gridColumnCount = grid.longitude.sampleCount;
  const fileSize = file.cellsPerDegree * FILE_SPAN_DEGREES;

  // The grid's north-west corner and its overlap with the file, in the file's cells.
  const gridLeft = Math.round((west - file.corner.west) * file.cellsPerDegree);
  const gridTop = Math.round((file.corner.north - north) * file.cellsPerDegree);
  const left = Math.max(gridLeft, 0);
  const top = Math.max(gridTop, 0);
  const right = Math.min(gridLeft + gridColumnCount, fileSize);
  const bottom = Math.min(gridTop + grid.latitude.sampleCount, fileSize);

  const [elevations] = await file.image.readRasters({ window: [left, top, right, bottom] });
  const noDataValue = file.image.getGDALNoData();
  const [depths] = grid.bands;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const elevation = elevations[(row - top) * (right - left) + column - left];
      if (elevation === noDataValue) continue;
      depths[(row - gridTop) * gridColumnCount + column - gridLeft] = -elevation;
    }
  }
}

/** The edges of a requested box must lie on cell edges, as those of tiles up to zoom 6 do. */
export function createEtopoSource(baseUrl: string, httpClient: HttpClient): BathymetrySource {
  const fileCache = new LRUCache<string, EtopoFile, FileCorner>({
    max: MAX_CACHED_FILE_COUNT,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    fetchMethod: (fileName, _staleFile, { context: corner }) =>
      httpClient.download(`${baseUrl}/${fileName}`, (bytes) => parseEtopoFile(bytes, corner)),
  });

  return {
    sourceName: "NOAA ETOPO 2022",
    maxZoom: LAYER_DEFINITIONS.bathy.maxZoom,

    async readDepth(box, createGrid) {
      const files = await Promise.all(
        listFileCorners(box).map((corner) =>
          fileCache.forceFetch(formatEtopoFileName(corner), { context: corner }),
        ),
      );
      const grid = createGrid(getCellAxes(box, files[0].cellsPerDegree), 1);
      for (const file of files) await copyDepths(file, box, grid);
      return grid;
    },
  };
}
