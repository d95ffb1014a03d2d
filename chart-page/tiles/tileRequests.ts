import type { RequestedTile, TileResponse } from "@core/chartMessages";
import { postToApp } from "../appBridge";

const resolversByRequestId = new Map<number, (response: TileResponse) => void>();
let lastRequestId = 0;

export function requestTile(tile: RequestedTile, signal: AbortSignal): Promise<TileResponse> {
  signal.throwIfAborted();
  lastRequestId += 1;
  const requestId = lastRequestId;
  return new Promise((resolve, reject) => {
    resolversByRequestId.set(requestId, resolve);
    signal.addEventListener("abort", () => {
      if (resolversByRequestId.delete(requestId)) {
        postToApp({ type: "cancelTileRequest", requestId });
      }
      reject(signal.reason);
    });
    postToApp({ type: "requestTile", requestId, tile });
  });
}

/** A response that crossed its cancellation is ignored. */
export function resolveTileRequest(requestId: number, response: TileResponse): void {
  resolversByRequestId.get(requestId)?.(response);
  resolversByRequestId.delete(requestId);
}
