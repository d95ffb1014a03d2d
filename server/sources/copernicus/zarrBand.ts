import { mapConcurrently } from "@server/concurrency";
import { range, sum } from "es-toolkit";
import { z } from "zod";
import { readChunk, type ZarrArray, type ZarrChunk } from "./zarrStore";

const MAX_CONCURRENT_CHUNK_COUNT = 6;

/** The CF attributes of a packed variable. */
const packingAttributesSchema = z.object({
  scale_factor: z.number().default(1),
  add_offset: z.number().default(0),
});

interface Packing {
  fillValue: number;
  scale: number;
  offset: number;
}

/** The part of a chunk that lies inside the array, and its position in the chunk and the band. */
interface ChunkWindow {
  chunkOffset: number;
  bandOffset: number;
  bandColumnCount: number;
  rowCount: number;
  columnCount: number;
}

function getPacking(array: ZarrArray): Packing {
  const { scale_factor, add_offset } = packingAttributesSchema.parse(array.attrs);
  const fillValue = array.fillValue ?? NaN;
  return {
    // The metadata holds a decimal number, which a float32 cell equals only after rounding.
    fillValue: array.dtype === "float32" ? Math.fround(fillValue) : fillValue,
    scale: scale_factor,
    offset: add_offset,
  };
}

function unpackChunk(
  { data, stride }: ZarrChunk,
  { fillValue, scale, offset }: Packing,
  { chunkOffset, bandOffset, bandColumnCount, rowCount, columnCount }: ChunkWindow,
  band: Float32Array,
): void {
  const [rowStride, columnStride] = stride.slice(-2);
  for (let row = 0; row < rowCount; row++) {
    const chunkRowOffset = chunkOffset + row * rowStride;
    const bandRowOffset = bandOffset + row * bandColumnCount;
    for (let column = 0; column < columnCount; column++) {
      const packedValue = data[chunkRowOffset + column * columnStride];
      if (packedValue !== fillValue && Number.isFinite(packedValue)) {
        band[bandRowOffset + column] = packedValue * scale + offset;
      }
    }
  }
}

/**
 * Writes the valid cells of one latitude/longitude plane of `array` to `band`. `planeIndices`
 * selects the plane along each dimension before the last two.
 */
export async function readBand(
  array: ZarrArray,
  planeIndices: number[],
  band: Float32Array,
): Promise<void> {
  const packing = getPacking(array);
  const [rowCount, columnCount] = array.shape.slice(-2);
  const [chunkRowCount, chunkColumnCount] = array.chunks.slice(-2);
  const chunkOrigins = range(0, rowCount, chunkRowCount).flatMap((row) =>
    range(0, columnCount, chunkColumnCount).map((column) => ({ row, column })),
  );

  await mapConcurrently(chunkOrigins, MAX_CONCURRENT_CHUNK_COUNT, async ({ row, column }) => {
    const chunkCoordinates = [...planeIndices, row, column].map((index, dimension) =>
      Math.floor(index / array.chunks[dimension]),
    );
    const chunk = await readChunk(array, chunkCoordinates);
    if (!chunk) return;

    const planeOffsets = planeIndices.map(
      (index, dimension) => (index % array.chunks[dimension]) * chunk.stride[dimension],
    );
    const window = {
      chunkOffset: sum(planeOffsets),
      bandOffset: row * columnCount + column,
      bandColumnCount: columnCount,
      rowCount: Math.min(chunkRowCount, rowCount - row),
      columnCount: Math.min(chunkColumnCount, columnCount - column),
    };
    unpackChunk(chunk, packing, window, band);
  });
}
