import { createApiClient } from "@/api/apiClient";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { createFakeServer, overrideResponse } from "@tests/src/support/fakeServer";
import { createKey, createVisibilityTile } from "@tests/src/support/tileFixtures";

const VALUE_TILE_TYPE = "application/vnd.photic.value-tile";

let server;
let api;
beforeEach(() => {
  server = createFakeServer();
  api = createApiClient({ serverUrl: "https://photic.test", httpAdapter: server.adapter });
});

/** Resolves to the tile's status, or to "rejected", once every timeout and retry has run. */
async function fetchTileStatus(key = createKey(), signal = undefined) {
  const status = api.fetchTile(key, { signal, onRetry: () => undefined }).then(
    (tile) => tile.status,
    () => "rejected",
  );
  await jest.runAllTimersAsync();
  return status;
}

describe("fetchTile", () => {
  it.each(["vis", "currents", "truecolor"])("accepts a complete %s tile", async (layerId) => {
    expect(await fetchTileStatus(createKey({ layerId }))).toBe("loaded");
  });

  it.each([
    [204, "empty", 1],
    [404, "notPublished", 1],
    [400, "rejected", 1],
    [429, "rejected", 4],
    [503, "rejected", 4],
  ])("reports HTTP %i as %s after %i request(s)", async (status, expectedStatus, requestCount) => {
    overrideResponse(server, "/tiles/", { status });

    expect(await fetchTileStatus()).toBe(expectedStatus);
    expect(server.requests).toHaveLength(requestCount);
  });

  it.each([
    ["another content type", "vis", "text/html", createVisibilityTile(10)],
    ["an empty body", "vis", VALUE_TILE_TYPE, new Uint8Array(0)],
    ["a truncated value tile", "vis", VALUE_TILE_TYPE, createVisibilityTile(10).slice(0, -10)],
    ["a truncated JPEG", "truecolor", "image/jpeg", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ])("rejects %s after 3 retries", async (_description, layerId, contentType, bytes) => {
    const headers = { "content-type": contentType };
    overrideResponse(server, "/tiles/", { status: 200, headers, data: bytes.buffer });

    expect(await fetchTileStatus(createKey({ layerId }))).toBe("rejected");
    expect(server.requests).toHaveLength(4);
  });

  it.each([
    [14_900, 1],
    [16_000, 2],
    [120_000, 4],
  ])(
    "has made, %i ms into a link that never answers, %i attempt(s)",
    async (elapsedMs, attemptCount) => {
      server.connection = "unresponsive";

      api.fetchTile(createKey(), { onRetry: () => undefined }).catch(() => undefined);
      await runPendingWork(elapsedMs);

      expect(server.requests).toHaveLength(attemptCount);
    },
  );

  it("does not retry a cancelled request", async () => {
    server.connection = "unresponsive";
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 1000);

    await fetchTileStatus(createKey(), controller.signal);

    expect(server.requests).toHaveLength(1);
  });
});

it("sends the position and date of a point", async () => {
  await api.fetchPoint({ lat: -0.5, lon: 130.1, name: "Secret spot" }, "2027-01-06");

  expect(server.requests).toEqual([
    { url: "/point", params: { lat: -0.5, lon: 130.1, date: "2027-01-06" } },
  ]);
});

it.each(["fetchPoint", "fetchSiteHistory", "fetchSiteClimatology"])(
  "%s rejects a captive portal's page",
  async (method) => {
    overrideResponse(server, "/", { status: 200, data: "<html>Sign in</html>" });

    await expect(api[method]({ lat: 0, lon: 0 })).rejects.toMatchObject({ name: "ZodError" });
  },
);
