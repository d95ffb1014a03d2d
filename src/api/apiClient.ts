import { create as createAxios, isCancel, type AxiosError } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";
import type { Services } from "@/services/services";
import {
  layerListSchema,
  pointSampleSchema,
  siteClimatologySchema,
  siteHistorySchema,
} from "@core/apiSchemas";
import type { DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { formatTilePath, type TileKey } from "@core/tileKey";
import { isValidTileResponse, parseTileResponse, type FetchedTile } from "./tileResponse";

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;

function isTransientError(error: AxiosError): boolean {
  const status = error.response?.status;
  if (isCancel(error)) return false;
  // An error has the status 200 when a tile's body was truncated or replaced in transit.
  return status === undefined || status === 200 || status === 429 || status >= 500;
}

/** Every method rejects when the server is unreachable or its response is invalid. */
export function createApiClient({
  serverUrl,
  httpAdapter,
}: Pick<Services, "serverUrl" | "httpAdapter">) {
  const http = createAxios({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isTransientError,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
  });

  /** Not retried: this request is the connectivity probe, which repeats on its own schedule. */
  async function fetchLayers(signal?: AbortSignal) {
    const response = await http.get("/layers", { signal, "axios-retry": { retries: 0 } });
    return layerListSchema.parse(response.data);
  }

  async function fetchPoint({ lat, lon }: Position, date?: DataDate, signal?: AbortSignal) {
    const response = await http.get("/point", { params: { lat, lon, date }, signal });
    return pointSampleSchema.parse(response.data);
  }

  async function fetchSiteHistory({ lat, lon }: Position, signal?: AbortSignal) {
    const response = await http.get("/sites/history", { params: { lat, lon }, signal });
    return siteHistorySchema.parse(response.data);
  }

  async function fetchSiteClimatology({ lat, lon }: Position, signal?: AbortSignal) {
    const response = await http.get("/sites/climatology", { params: { lat, lon }, signal });
    return siteClimatologySchema.parse(response.data);
  }

  /** `onRetry` reports each failed attempt that is followed by another. */
  async function fetchTile(
    key: TileKey,
    { signal, onRetry }: { signal?: AbortSignal; onRetry: () => void },
  ): Promise<FetchedTile> {
    const response = await http.get<ArrayBuffer>(`/tiles/${formatTilePath(key)}`, {
      responseType: "arraybuffer",
      signal,
      "axios-retry": {
        validateResponse: (candidate) => isValidTileResponse(key.layerId, candidate),
        onRetry,
      },
    });
    return parseTileResponse(response);
  }

  return { fetchLayers, fetchPoint, fetchSiteHistory, fetchSiteClimatology, fetchTile };
}

export type ApiClient = ReturnType<typeof createApiClient>;
