import { runPendingWork } from "@tests/src/support/appLifetime";
import { listTileRequests, overrideResponse } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { createKey, REEF_KEY, REEF_PATH } from "@tests/src/support/tileFixtures";

let app;
beforeEach(async () => {
  app = await startOfflineApp();
});

describe("online", () => {
  it("writes a viewed tile to the cache", async () => {
    const response = await app.loadTile(REEF_KEY);

    const base64 = Buffer.from(app.files.get(REEF_PATH)).toString("base64");
    expect(response).toEqual({ status: "loaded", zoom: 4, base64 });
  });

  it("does not request a cached tile", async () => {
    await app.loadTile(REEF_KEY);
    await app.loadTile(REEF_KEY);

    expect(listTileRequests(app.server)).toEqual([REEF_PATH]);
  });

  it("shares one request between concurrent loads", async () => {
    await Promise.all([app.loadTile(REEF_KEY), app.loadTile(REEF_KEY)]);

    expect(listTileRequests(app.server)).toEqual([REEF_PATH]);
  });

  it("caches a 204 as an empty tile", async () => {
    app.server.cells.vis = null;
    await app.loadTile(REEF_KEY);
    await app.setConnected(false);

    expect(await app.loadTile(REEF_KEY)).toEqual({ status: "empty" });
  });

  it("does not cache a 404", async () => {
    const restoreServer = overrideResponse(app.server, REEF_PATH, { status: 404 });
    await app.loadTile(REEF_KEY);
    restoreServer();

    expect(await app.loadTile(REEF_KEY)).toMatchObject({ status: "loaded" });
  });

  it("announces the tile that replaces a substituted parent", async () => {
    await app.loadTile(createKey({ z: 3 }));
    const { tileRevision } = app.tileLoader.state;

    await app.loadTile(REEF_KEY);
    await runPendingWork();

    expect(app.tileLoader.state.tileRevision).toBe(tileRevision + 1);
    expect(await app.loadTile(REEF_KEY)).toMatchObject({ zoom: 4 });
  });

  it("goes offline when a tile request and then the probe fail", async () => {
    app.server.connection = "unreachable";

    const response = await app.loadTile(REEF_KEY);

    expect(response).toEqual({ status: "unavailable" });
    expect(app.connectivity.state.isOffline).toBe(true);
  });
});

describe("offline", () => {
  it("sends no request", async () => {
    await app.setConnected(false);

    expect(await app.loadTile(REEF_KEY)).toEqual({ status: "unavailable" });
    expect(listTileRequests(app.server)).toEqual([]);
  });

  it.each([
    ["draws a tile from its parent", "vis", 3, { status: "loaded", zoom: 3 }],
    ["does not draw a tile from its grandparent", "vis", 2, { status: "unavailable" }],
    ["draws bathymetry from any ancestor", "bathy", 0, { status: "loaded", zoom: 0 }],
  ])("%s", async (_description, layerId, cachedZoom, expectedResponse) => {
    await app.loadTile(createKey({ layerId, z: cachedZoom }));
    await app.setConnected(false);

    expect(await app.loadTile(createKey({ layerId }))).toMatchObject(expectedResponse);
  });

  it("asks the page to request its tiles again when the network returns", async () => {
    await app.setConnected(false);
    const { tileRevision } = app.tileLoader.state;

    await app.setConnected(true);

    expect(app.tileLoader.state.tileRevision).toBe(tileRevision + 1);
  });
});

// No timer runs in these tests, so a load that waited for the network would never resolve.
describe("on a link that never answers", () => {
  it.each([
    ["tile", 4],
    ["parent", 3],
  ])("returns a cached %s without waiting", async (_description, zoom) => {
    await app.loadTile(createKey({ z: zoom }));
    app.server.connection = "unresponsive";

    expect(await app.loadTile(REEF_KEY)).toMatchObject({ status: "loaded", zoom });
  });
});

describe("with a faulty disk", () => {
  it.each([
    ["missing", (files) => files.delete(REEF_PATH)],
    ["truncated", (files) => files.set(REEF_PATH, files.get(REEF_PATH).subarray(0, 20))],
  ])("fetches a tile again when its file is %s", async (_description, damageFile) => {
    const intactResponse = await app.loadTile(REEF_KEY);
    damageFile(app.files);

    const response = await app.loadTile(REEF_KEY);
    await runPendingWork();

    expect(response).toEqual(intactResponse);
    expect(app.tileCache.state.totalBytes).toBe(app.getDiskBytes());
  });

  it("fetches a tile again after the page has rejected it", async () => {
    await app.loadTile(REEF_KEY);

    app.tileLoader.discardTile(REEF_KEY);
    await app.loadTile(REEF_KEY);

    expect(listTileRequests(app.server)).toEqual([REEF_PATH, REEF_PATH]);
  });

  it("draws a tile uncached when the disk is full", async () => {
    app.services.tileFiles.writeBytes = () => Promise.reject(new Error("ENOSPC"));

    const response = await app.loadTile(REEF_KEY);
    await runPendingWork();

    expect(response).toMatchObject({ status: "loaded", base64: expect.stringMatching(/^H4sI/) });
    expect(app.tileCache.state.totalBytes).toBe(0);
  });

  it("replaces a substituted parent although the disk is full", async () => {
    await app.loadTile(createKey({ z: 3 }));
    app.services.tileFiles.writeBytes = () => Promise.reject(new Error("ENOSPC"));

    await app.loadTile(REEF_KEY);
    await runPendingWork();

    expect(await app.loadTile(REEF_KEY)).toMatchObject({ zoom: 4 });
  });

  it("stays with the parent of a tile that the page has rejected twice", async () => {
    await app.loadTile(createKey({ z: 3 }));
    await app.tileLoader.discardTile(REEF_KEY);
    await app.tileLoader.discardTile(REEF_KEY);

    await app.loadTile(REEF_KEY);
    await runPendingWork();

    expect(listTileRequests(app.server)).not.toContain(REEF_PATH);
  });

  it("keeps a tile after a transient read error", async () => {
    await app.loadTile(REEF_KEY);
    await app.setConnected(false);
    jest.spyOn(app.services.tileFiles, "readBase64").mockRejectedValueOnce(new Error("EMFILE"));
    await app.loadTile(REEF_KEY);

    expect(await app.loadTile(REEF_KEY)).toMatchObject({ status: "loaded" });
  });
});

describe("behind a captive portal", () => {
  beforeEach(async () => {
    const data = new TextEncoder().encode("<html>Sign in</html>").buffer;
    const headers = { "content-type": "text/html" };
    overrideResponse(app.server, "/", { status: 200, headers, data });
    await app.loadTile(REEF_KEY);
  });

  it("caches nothing", () => {
    expect(app.files.size).toBe(0);
  });

  it("keeps the layer list", () => {
    expect(app.catalog.state.layers).toHaveLength(6);
  });
});
