import type { AxiosResponse } from "axios";
import { hasJpegFraming } from "@core/jpeg";
import type { LayerId } from "@core/layers";
import { getTileContentType } from "@core/tileKey";
import { VALUE_ENCODINGS } from "@core/valueEncoding";
import { hasValueTileFraming } from "@core/valueTile";

export type FetchedTile =
  | { status: "loaded"; bytes: Uint8Array }
  /** Published, and without data. */
  | { status: "empty" }
  | { status: "notPublished" };

function hasTileFraming(layerId: LayerId, bytes: Uint8Array): boolean {
  return layerId === "truecolor"
    ? hasJpegFraming(bytes)
    : hasValueTileFraming(bytes, VALUE_ENCODINGS[layerId].bandCount);
}

/** False for an error status, a captive portal's page, and an empty or truncated body. */
export function isValidTileResponse(
  layerId: LayerId,
  { status, headers, data }: AxiosResponse<ArrayBuffer>,
): boolean {
  if (status !== 200) return status === 204 || status === 404;
  return (
    String(headers["content-type"]).startsWith(getTileContentType(layerId)) &&
    hasTileFraming(layerId, new Uint8Array(data))
  );
}

export function parseTileResponse({ status, data }: AxiosResponse<ArrayBuffer>): FetchedTile {
  if (status === 204) return { status: "empty" };
  if (status === 404) return { status: "notPublished" };
  return { status: "loaded", bytes: new Uint8Array(data) };
}
