import type { RequestedTile, TileResponse } from "@core/chartMessages";
import { getAncestorTile } from "@core/tileCoordinates";
import type { TileKey } from "@core/tileKey";
import { postToApp } from "../appBridge";
import { requestTile } from "./tileRequests";
import { tileWorker } from "./tileWorker";
import { decodeJpeg } from "./trueColorImages";

/** The second attempt bypasses the app's corrupt copy. A third would repeat the same download. */
const MAX_ATTEMPT_COUNT = 2;

async function isDecodable(
  key: TileKey,
  response: Extract<TileResponse, { status: "loaded" }>,
): Promise<boolean> {
  const { layerId } = key;
  try {
    if (layerId === "truecolor") (await decodeJpeg(response.base64)).close();
    else await tileWorker.decodeTile({ key: { ...key, layerId }, response });
    return true;
  } catch {
    return false;
  }
}

/** Reports each response that does not decode, and treats a tile that stays corrupt as unavailable. */
export async function requestValidTile(
  key: RequestedTile,
  signal: AbortSignal,
): Promise<TileResponse> {
  if (key.layerId === "basemap") return requestTile(key, signal);

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const response = await requestTile(key, signal);
    if (response.status !== "loaded" || (await isDecodable(key, response))) return response;
    postToApp({ type: "tileRejected", tile: getAncestorTile(key, response.zoom) });
  }
  return { status: "unavailable" };
}
