import type { DataDate } from "@core/dataDates";
import { unprojectLatitude, unprojectLongitude } from "@core/mercatorGrid";
import { getEpochDay, loadOcean, type Ocean } from "@dev/ocean/ocean";
import type { ColorField } from "@dev/ocean/raster";
import { createTrueColorField } from "@dev/ocean/trueColor";
import type { ImageryTileRequest } from "@server/sources/imagerySource";
import { LRUCache } from "lru-cache";
import sharp from "sharp";

const TILE_SIZE_PX = 256;
const CHANNEL_COUNT = 3;

/** Building the field of a day costs as much as rendering many tiles from it. */
const colorFields = new LRUCache<DataDate, ColorField, Ocean>({
  max: 2,
  memoMethod: (date, _staleField, { context }) => createTrueColorField(context, getEpochDay(date)),
});

/** Returns a JPEG. */
export async function renderImageryTile({
  date,
  z,
  x,
  y,
}: ImageryTileRequest): Promise<Uint8Array> {
  const getColor = colorFields.memo(date, { context: await loadOcean() });
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX * TILE_SIZE_PX * CHANNEL_COUNT);
  const worldSizePx = TILE_SIZE_PX * 2 ** z;
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    const lat = unprojectLatitude((y * TILE_SIZE_PX + row + 0.5) / worldSizePx);
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const lon = unprojectLongitude((x * TILE_SIZE_PX + column + 0.5) / worldSizePx);
      pixels.set(getColor(lat, lon), (row * TILE_SIZE_PX + column) * CHANNEL_COUNT);
    }
  }
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT } as const;
  return sharp(pixels, { raw }).jpeg({ quality: 85 }).toBuffer();
}
