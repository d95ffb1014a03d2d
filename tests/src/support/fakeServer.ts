import { AxiosError, CanceledError } from "axios";
import { addDays, listDates } from "@core/dataDates";
import { LAYER_RAMPS } from "@core/layerRamps";
import { LAYER_DEFINITIONS, LAYER_IDS } from "@core/layers";
import { buildHistoryDay, buildPointSample } from "@core/pointSampler";
import { getTileContentType } from "@core/tileKey";
import { compressTile, createCell, createUniformTile } from "@tests/support/valueTiles";

export const LATEST_DATE = "2027-01-08";
export const NEXT_DATE = "2027-01-09";

export function createLayers(latestDate = LATEST_DATE) {
  const publishedDates = latestDate ? listDates(addDays(latestDate, -30), latestDate) : [];
  return LAYER_IDS.map((id) => ({
    id,
    ...LAYER_DEFINITIONS[id],
    legendStops: LAYER_RAMPS[id]?.stops ?? [],
    sourceName: "Test source",
    latestDate: id === "bathy" ? null : latestDate,
    publishedDates: id === "bathy" ? [] : publishedDates,
  }));
}

function createJsonResponse(body) {
  return {
    status: 200,
    headers: { "content-type": "application/json" },
    data: JSON.stringify(body),
  };
}

function waitForTimeoutOrAbort(config) {
  return new Promise((_, reject) => {
    setTimeout(() => reject(new AxiosError("timeout", "ECONNABORTED", config)), config.timeout);
    config.signal?.addEventListener("abort", () => reject(new CanceledError(null, config)));
  });
}

/**
 * An axios adapter that serves a uniform ocean: each cell of a layer is `server.cells[layerId]`,
 * and null means no data. A test changes the properties, or replaces a `get…` method.
 */
export function createFakeServer() {
  const server = {
    /** "online", "unreachable", or "unresponsive" for a link that accepts and never answers. */
    connection: "online",
    /** `{ url, params }` of every request. */
    requests: [],
    layers: createLayers(),
    cells: {
      vis: createCell([10]),
      sst: createCell([28.4]),
      chl: createCell([0.21]),
      currents: createCell([0.4, 0]),
      bathy: createCell([32]),
    },
    getPoint({ lat, lon, date }) {
      const cells = { bathy: server.cells.bathy };
      for (const { id, latestDate } of server.layers.filter((layer) => layer.latestDate)) {
        cells[id] = { tileDate: date ?? latestDate, cell: server.cells[id] };
      }
      return buildPointSample({ lat, lon }, cells, date);
    },
    getHistory(_position) {
      const lastDate = server.layers[0].latestDate ?? LATEST_DATE;
      return listDates(addDays(lastDate, -29), lastDate).map((date) =>
        buildHistoryDay(date, server.cells.vis, server.cells.sst),
      );
    },
    getClimatology(_position) {
      const visibilitiesM = [14, 15, 18, 22, 27, 28, 28, 27, 22, 18, 15, 14];
      return visibilitiesM.map((visM, monthIndex) => ({ month: monthIndex + 1, visM }));
    },
    /** `path` is as `formatTilePath` returns it. Null gives a 204. */
    getTileBytes(path) {
      const [layerId] = path.split("/");
      if (layerId === "truecolor") return Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
      const cell = server.cells[layerId];
      return cell && compressTile(createUniformTile(layerId, cell));
    },
    async getResponse({ url, params }) {
      if (url === "/layers") return createJsonResponse(server.layers);
      if (url === "/point") return createJsonResponse(await server.getPoint(params));
      if (url === "/sites/history") return createJsonResponse(await server.getHistory(params));
      if (url === "/sites/climatology")
        return createJsonResponse(await server.getClimatology(params));

      const path = url.replace("/tiles/", "");
      const bytes = await server.getTileBytes(path);
      if (!bytes) return { status: 204, headers: {}, data: new ArrayBuffer(0) };
      const headers = { "content-type": getTileContentType(path.split("/")[0]) };
      return { status: 200, headers, data: bytes.buffer };
    },
    async adapter(config) {
      server.requests.push({ url: config.url, params: config.params });
      if (server.connection === "unreachable")
        throw new AxiosError("refused", "ERR_NETWORK", config);
      if (server.connection === "unresponsive") return waitForTimeoutOrAbort(config);

      const response = { ...(await server.getResponse(config)), config };
      if (config.validateStatus(response.status)) return response;
      throw new AxiosError(`status ${response.status}`, "ERR_BAD_RESPONSE", config, null, response);
    },
  };
  return server;
}

/** Answers the requests whose URL contains `urlPart` with `response`. Returns the undo function. */
export function overrideResponse(server, urlPart, response) {
  const { getResponse } = server;
  server.getResponse = async (config) =>
    config.url.includes(urlPart)
      ? { headers: {}, data: new ArrayBuffer(0), ...(await response) }
      : getResponse(config);
  return () => Object.assign(server, { getResponse });
}

export function listTileRequests(server) {
  return server.requests.flatMap(({ url }) => url.match(/^\/tiles\/(.*)/)?.[1] ?? []);
}
