import type { ValueLayerId } from "@core/layers";
import { sampleCell, type CellSample } from "@core/pointSampler";
import { VALUE_ENCODINGS } from "@core/valueEncoding";
import { createValueTile, type ValueTile } from "@core/valueTile";
import { getHeaderLength, inflateByte, locateBlock } from "@server/seekableGzip";
import { mapValues } from "es-toolkit";
import type { Database } from "./schema";
import { readTileRanges, type TileAddress } from "./tiles";

export interface CellRequest extends TileAddress {
  /** Selects the value encoding. */
  layerId: ValueLayerId;
  cellIndex: number;
}

interface CellBlock {
  payloadOffset: number;
  bytes: Buffer;
}

/** A cell's bytes are copied into one of these, so that the app's sampler can decode them. */
const SCRATCH_TILES: Record<ValueLayerId, ValueTile> = mapValues(VALUE_ENCODINGS, ({ bandCount }) =>
  createValueTile(bandCount),
);

/** A cell has one byte in each plane of the payload. */
function listPayloadOffsets({ layerId, cellIndex }: CellRequest): number[] {
  const { bands, flags } = SCRATCH_TILES[layerId];
  const planes = [...bands.flatMap(({ lowBytes, highBytes }) => [lowBytes, highBytes]), flags];
  return planes.map(({ byteOffset }) => byteOffset + cellIndex);
}

/** Resolves to the gzip header of each tile, which holds its block index. */
function readHeaders(database: Database, requests: CellRequest[]): Promise<(Buffer | null)[]> {
  const ranges = requests.map(({ layerId, tileSet, tile }) => {
    const length = getHeaderLength(SCRATCH_TILES[layerId].payload.length);
    return { tileSet, tile, offset: 0, length };
  });
  return readTileRanges(database, ranges);
}

/** Resolves to the compressed blocks that hold each cell. A tile without a body has none. */
async function readCellBlocks(database: Database, requests: CellRequest[]): Promise<CellBlock[][]> {
  const headers = await readHeaders(database, requests);
  const ranges = requests.flatMap((request, requestIndex) => {
    const header = headers[requestIndex];
    if (!header) return [];
    return listPayloadOffsets(request).map((payloadOffset) => {
      const { offset, length } = locateBlock(header, payloadOffset);
      return { ...request, offset, length, requestIndex, payloadOffset };
    });
  });

  const blocks = await readTileRanges(database, ranges);
  const cellBlocks = requests.map((): CellBlock[] => []);
  ranges.forEach(({ requestIndex, payloadOffset }, rangeIndex) => {
    const bytes = blocks[rangeIndex];
    if (bytes) cellBlocks[requestIndex].push({ payloadOffset, bytes });
  });
  return cellBlocks;
}

function decodeCell({ layerId, cellIndex }: CellRequest, blocks: CellBlock[]): CellSample | null {
  if (blocks.length === 0) return null;

  const tile = SCRATCH_TILES[layerId];
  for (const { payloadOffset, bytes } of blocks) {
    tile.payload[payloadOffset] = inflateByte(bytes, payloadOffset);
  }
  return sampleCell(layerId, tile, cellIndex);
}

/** Resolves to one sample per request: null when the tile is missing or the cell has no data. */
export async function readCells(
  database: Database,
  requests: CellRequest[],
): Promise<(CellSample | null)[]> {
  const cellBlocks = await readCellBlocks(database, requests);
  return requests.map((request, requestIndex) => decodeCell(request, cellBlocks[requestIndex]));
}
