import { setAppState } from "@tests/src/support/appState";
import { PAGE_FAILED } from "@tests/src/support/fakeChartPage";
import { LATEST_DATE } from "@tests/src/support/fakeServer";
import { CAMERA, startChart } from "@tests/src/support/startChart";
import { createTestServices } from "@tests/src/support/testServices";

const VISIBILITY_TILE = { layerId: "vis", date: LATEST_DATE, z: 4, x: 5, y: 9 };

const createRequest = (tile) => ({ type: "requestTile", requestId: 7, tile });

describe("tile requests", () => {
  it.each([
    ["a value tile", VISIBILITY_TILE, "loaded"],
    ["a basemap tile", { layerId: "basemap", z: 7, x: 68, y: 55 }, "loaded"],
    ["a basemap tile of open ocean", { layerId: "basemap", z: 7, x: 21, y: 71 }, "empty"],
    ["a basemap tile outside the grid", { layerId: "basemap", z: 1, x: 9, y: 9 }, "unavailable"],
  ])("answers a request for %s", async (_description, tile, status) => {
    const { sendMessages, listMessages } = await startChart();

    await sendMessages(createRequest(tile));

    expect(listMessages("tileResponse")).toMatchObject([{ requestId: 7, response: { status } }]);
  });

  it.each([
    ["was cancelled", { type: "cancelTileRequest", requestId: 7 }],
    ["came from the previous page", { type: "pageReady" }],
  ])("does not answer a request that %s", async (_description, nextMessage) => {
    const { sendMessages, listMessages } = await startChart();

    await sendMessages(createRequest(VISIBILITY_TILE), nextMessage);

    expect(listMessages("tileResponse")).toEqual([]);
  });

  it("downloads a tile again after the page rejects it", async () => {
    const { sendMessages, services } = await startChart();
    await sendMessages(createRequest(VISIBILITY_TILE));

    await sendMessages(
      { type: "tileRejected", tile: VISIBILITY_TILE },
      createRequest(VISIBILITY_TILE),
    );

    expect(services.server.requests.filter(({ url }) => url.startsWith("/tiles"))).toHaveLength(2);
  });
});

it.each(["{", "null", '{"type":"unknown"}', '{"type":"longPress","position":{"lat":91,"lon":0}}'])(
  "ignores the invalid message %s",
  async (json) => {
    const { chartBridge, chartSheet } = await startChart();

    chartBridge.handlePageMessage(json);

    expect(chartSheet.state.sheet).toBeNull();
  },
);

describe("camera", () => {
  it("returns after a reload of the page", async () => {
    const { settleView, sendMessages, getPageCamera } = await startChart();
    await settleView(CAMERA);

    await sendMessages(PAGE_FAILED, { type: "pageReady" });

    expect(getPageCamera()).toEqual(CAMERA);
  });

  it("returns after a restart", async () => {
    const { settleView, services } = await startChart();
    await settleView(CAMERA);

    const { getPageCamera } = await startChart(services);

    expect(getPageCamera()).toEqual(CAMERA);
  });

  it("makes a move that was requested while the page loaded", async () => {
    const { chart, sendMessages, getPageCamera } = await startChart(createTestServices(), {
      isPageReady: false,
    });
    chart.showPosition({ lat: 1, lon: 2 });

    await sendMessages({ type: "pageReady" });

    expect(getPageCamera()).toEqual({ lat: 1, lon: 2, zoom: 8 });
  });
});

describe("page life cycle", () => {
  it("checks rendering when the app returns to the foreground", async () => {
    const { listMessages } = await startChart();

    setAppState("active");

    expect(listMessages("checkRendering")).toHaveLength(1);
  });

  it("keeps reloading a page that ran for a minute before it failed", async () => {
    const { sendMessages, chartPage } = await startChart();
    await sendMessages(PAGE_FAILED, PAGE_FAILED, { type: "pageReady" });
    await jest.advanceTimersByTimeAsync(60_000);

    await sendMessages(PAGE_FAILED);

    expect(chartPage.state.status).toBe("loading");
  });
});
