import type { TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";

export function decodeJpeg(base64: string): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([new Uint8Array(toByteArray(base64))], { type: "image/jpeg" }));
}

/** Returns the part of `image`, which shows the ancestor at `imageZoom`, that `tile` covers. */
export async function cropImageToTile(
  image: ImageBitmap,
  imageZoom: number,
  tile: TileCoordinates,
): Promise<ImageBitmap> {
  if (imageZoom === tile.z) return image;

  const scale = 2 ** (tile.z - imageZoom);
  const sizePx = image.width / scale;
  const [left, top] = [tile.x, tile.y].map((tileIndex) => Math.floor((tileIndex % scale) * sizePx));
  return createImageBitmap(image, left, top, Math.ceil(sizePx), Math.ceil(sizePx));
}
