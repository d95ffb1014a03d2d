import type { AxiosResponse } from "axios";
import type { LayerId } from "@core/layers";
import { getTileContentType } from "@core/tileKey";
import { VALUE_ENCODINGS } from "@core/valueEncoding";
import { hasValueTileFraming, InvalidTileError } from "@core/valueTile";

export const TILE_STATUS_CODES = [200, 204, 404];

export type FetchedTile =
  | { status: "loaded"; bytes: Uint8Array }
  /** Published, and without data. */
  | { status: "empty" }
  | { status: "notPublished" };

/** A JPEG starts with the SOI marker and ends with the EOI marker. */
function hasJpegFraming(bytes: Uint8Array): boolean {
  const end = bytes.length;
  return (
    bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[end - 2] === 0xff && bytes[end - 1] === 0xd9
  );
}

function hasTileFraming(layerId: LayerId, bytes: Uint8Array): boolean {
  return layerId === "truecolor"
    ? hasJpegFraming(bytes)
    : hasValueTileFraming(bytes, VALUE_ENCODINGS[layerId].bandCount);
}

/** Throws `InvalidTileError` for a captive portal's page and for an empty or truncated body. */
export function parseTileResponse(
  layerId: LayerId,
  response: AxiosResponse<ArrayBuffer>,
): FetchedTile {
  if (response.status === 204) return { status: "empty" };
  if (response.status === 404) return { status: "notPublished" };

  const contentType = String(response.headers["content-type"]);
  const expectedContentType = getTileContentType(layerId);
  if (!contentType.startsWith(expectedContentType)) {
    throw new InvalidTileError(
      `content-type must be ${expectedContentType}, received ${contentType}`,
    );
  }
  const bytes = new Uint8Array(response.data);
  if (!hasTileFraming(layerId, bytes)) {
    throw new InvalidTileError(`body of ${bytes.length} bytes is not a complete ${layerId} tile`);
  }
  return { status: "loaded", bytes };
}
