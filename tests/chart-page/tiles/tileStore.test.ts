import { TileStore } from "@chart-page/tiles/tileStore";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

const KEY = { layerId: "vis", date: "2027-01-07", z: 4, x: 8, y: 5 };
const NEIGHBOR_KEY = { ...KEY, x: 9 };
const LOADED = { status: "loaded", zoom: 4, base64: "AAAA" };
const UNAVAILABLE = { status: "unavailable" };

let requests;
let outdatedLayerIds;
let store;

beforeEach(() => {
  vi.useFakeTimers();
  requests = [];
  outdatedLayerIds = [];
  store = new TileStore(
    (_key, signal) => new Promise((resolve) => requests.push({ signal, resolve })),
    (layerId) => outdatedLayerIds.push(layerId),
  );
});

afterEach(() => vi.useRealTimers());

function startLoad() {
  const controller = new AbortController();
  store.loadTile(KEY, controller.signal);
  return controller;
}

async function resolveRequest(requestIndex, response) {
  requests[requestIndex].resolve(response);
  await vi.runAllTimersAsync();
}

it("shares one request between concurrent loads of a tile", () => {
  startLoad();
  startLoad();

  expect(requests).toHaveLength(1);
});

it("cancels a request when its only consumer aborts", async () => {
  startLoad().abort();
  await vi.runAllTimersAsync();

  expect(requests[0].signal.aborted).toBe(true);
});

it("keeps a request that a new consumer joins just after an abort", async () => {
  startLoad().abort();
  startLoad();
  await vi.runAllTimersAsync();

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([false]);
});

it("requests a cancelled tile again", async () => {
  startLoad().abort();
  await vi.runAllTimersAsync();

  startLoad();

  expect(requests).toHaveLength(2);
});

it.each([
  { kind: "a loaded", response: LOADED, requestCount: 1 },
  { kind: "an empty", response: { status: "empty" }, requestCount: 1 },
  { kind: "an unavailable", response: UNAVAILABLE, requestCount: 2 },
  { kind: "a substituted", response: { ...LOADED, zoom: 3 }, requestCount: 2 },
])(
  "has a request count of $requestCount for $kind tile after a retry",
  async ({ response, requestCount }) => {
    startLoad();
    await resolveRequest(0, response);

    store.retryProvisionalTiles();
    startLoad();

    expect(requests).toHaveLength(requestCount);
  },
);

it("outdates no layer on a retry when every tile is complete", async () => {
  startLoad();
  await resolveRequest(0, LOADED);

  store.retryProvisionalTiles();

  expect(outdatedLayerIds).toEqual([]);
});

it("repeats a request that was in flight during a retry and then failed", async () => {
  startLoad();
  store.retryProvisionalTiles();

  await resolveRequest(0, UNAVAILABLE);

  expect(requests).toHaveLength(2);
});

it("returns the tiles that arrived when another one stalls", async () => {
  const tiles = store.loadTiles([KEY, NEIGHBOR_KEY], new AbortController().signal);

  await resolveRequest(0, LOADED);

  expect(await tiles).toEqual([{ key: KEY, response: LOADED }]);
});

it("outdates the layer when a stalled tile arrives", async () => {
  store.loadTiles([KEY, NEIGHBOR_KEY], new AbortController().signal);
  await resolveRequest(0, LOADED);

  await resolveRequest(1, LOADED);

  expect(outdatedLayerIds).toEqual(["vis"]);
});
