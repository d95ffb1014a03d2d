import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSiteStores } from "@/sites/siteStores";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { NEXT_DATE, overrideResponse } from "@tests/src/support/fakeServer";
import { createHistoryDays, createMonths } from "@tests/src/support/siteResponses";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { readRecord, STORAGE_KEY_PREFIX, writeRecords } from "@tests/src/support/storedRecords";
import { createTestServices } from "@tests/src/support/testServices";
import { createKey } from "@tests/src/support/tileFixtures";
import { createSite, createSites } from "@tests/support/sites";
import { createCell } from "@tests/support/valueTiles";

const SITE = createSite(0);

async function startApp({ sites = [SITE], services = createTestServices() } = {}) {
  await writeRecords({ sites: { sites } });
  return addSiteStores(await startOfflineApp(services));
}

async function addSiteStores(app) {
  const siteStores = await createSiteStores(app);
  await runPendingWork();
  return {
    ...app,
    ...siteStores,
    getConditions: () => siteStores.siteConditions.getConditions(SITE),
    listRequests: (url) => app.server.requests.filter((request) => request.url.startsWith(url)),
    restart: async () => addSiteStores(await app.restart()),
  };
}

function startWithHistory(visibilitiesM) {
  const services = createTestServices();
  services.server.getHistory = () => createHistoryDays(visibilitiesM);
  return startApp({ services });
}

describe("online", () => {
  it("refreshes at the app's start, before any screen opens", async () => {
    expect((await startApp()).getConditions()).toMatchObject({
      visibility: { value: 12, date: "2027-01-08", isApproximate: false },
      temperature: { value: 28.4, date: "2027-01-08" },
    });
  });

  it("makes no request for a site that is current after a restart", async () => {
    const app = await startApp();
    app.server.requests = [];

    await app.restart();

    expect(app.listRequests("/sites")).toEqual([]);
  });

  it("requests the history again when a new day is published", async () => {
    const app = await startApp();

    await app.publishDate(NEXT_DATE);
    await runPendingWork();

    expect(app.getConditions().visibility.date).toBe("2027-01-09");
  });

  it.each([
    ["complete seasons once", 20, 1],
    ["incomplete seasons again on the next day", null, 2],
  ])("requests %s", async (_description, visM, expectedCount) => {
    const services = createTestServices();
    services.server.getClimatology = () => createMonths(Array(12).fill(visM));
    const app = await startApp({ services });

    await app.publishDate(NEXT_DATE);
    await runPendingWork();

    expect(app.listRequests("/sites/climatology")).toHaveLength(expectedCount);
  });

  it("requests a visible site first", async () => {
    const sites = createSites(20);
    const app = await startApp({ sites });
    app.server.requests = [];

    app.siteRefresher.setVisibleSites([sites[15].id]);
    await app.publishDate(NEXT_DATE);
    await runPendingWork();

    expect(app.listRequests("/sites")[0].params).toEqual({ lat: -18.5, lon: -120 });
  });

  it("reports a reading that is 5 days old with its own date", async () => {
    const app = await startWithHistory([18, null, null, null, null, null]);

    expect(app.getConditions().visibility).toMatchObject({ value: 18, date: "2027-01-03" });
  });

  it("drops a reading that is 6 days old", async () => {
    const app = await startWithHistory([18, null, null, null, null, null, null]);

    expect(app.getConditions()).toMatchObject({
      history: { lastDate: "2027-01-08" },
      visibility: undefined,
    });
  });

  it("keeps the stored history when a refresh fails", async () => {
    const app = await startApp();
    overrideResponse(app.server, "/sites", { status: 500 });

    await app.publishDate(NEXT_DATE);
    await runPendingWork();

    expect(app.getConditions().history.lastDate).toBe("2027-01-08");
  });

  it("stops after three refused requests", async () => {
    const services = createTestServices();
    overrideResponse(services.server, "/sites", { status: 403 });

    const app = await startApp({ sites: createSites(20), services });

    expect(app.listRequests("/sites")).toHaveLength(3);
  });
});

describe("offline", () => {
  it("has the seasons after a restart", async () => {
    const app = await startApp();
    await app.setConnected(false);

    expect((await app.restart()).getConditions().seasons.visM[5]).toBe(28);
  });

  it("reads a newly saved site from the cached tiles", async () => {
    const app = await startApp({ sites: [] });
    await app.loadTile(createKey({ position: SITE }));
    await app.setConnected(false);

    await app.sites.addSites([SITE]);
    await runPendingWork();

    expect(app.getConditions().visibility).toMatchObject({ value: 12, isApproximate: false });
  });

  it.each([
    ["prefers a newer cached tile", { date: NEXT_DATE }, { value: 24, date: "2027-01-09" }],
    ["ignores an older cached tile", { date: "2027-01-07" }, { value: 12, date: "2027-01-08" }],
    [
      "marks a coarse tile's value as approximate",
      { date: NEXT_DATE, z: 2 },
      { isApproximate: true },
    ],
  ])("%s", async (_description, keyFields, expectedReading) => {
    const app = await startApp();
    app.server.cells.vis = createCell([20]);
    await app.loadTile(createKey({ position: SITE, ...keyFields }));

    await app.setConnected(false);
    await runPendingWork();

    expect(app.getConditions().visibility).toMatchObject(expectedReading);
  });

  it("ignores a coarse tile of a day on which the site was under cloud", async () => {
    const app = await startWithHistory([18, null]);
    await app.loadTile(createKey({ position: SITE, z: 1 }));

    await app.setConnected(false);
    await runPendingWork();

    expect(app.getConditions().visibility).toMatchObject({ value: 18, date: "2027-01-07" });
  });

  it("ignores a cached tile that is older than the history's last reading", async () => {
    const app = await startWithHistory([18, null, null, null, null, null, null]);
    await app.loadTile(createKey({ position: SITE, date: "2026-12-20" }));

    await app.setConnected(false);
    await runPendingWork();

    expect(app.getConditions().visibility).toBeUndefined();
  });
});

describe("storage", () => {
  it.each([
    ["deleted", (sites) => sites.deleteSite(SITE.id)],
    ["moved", (sites) => sites.updateSite(SITE.id, { ...SITE, lat: 10 })],
  ])("drops the history of a %s site", async (_description, changeSite) => {
    const app = await startApp();
    await app.setConnected(false);

    await changeSite(app.sites);
    await runPendingWork();

    expect(await readRecord("siteConditions")).toEqual({});
  });

  it("keeps the history of a renamed site", async () => {
    const app = await startApp();
    await app.setConnected(false);

    await app.sites.updateSite(SITE.id, { ...SITE, name: "Renamed" });
    await runPendingWork();

    expect(app.getConditions().history.lastDate).toBe("2027-01-08");
  });

  it("holds the conditions of 200 sites in under 250 kB", async () => {
    await startApp({ sites: createSites(200) });

    const json = await AsyncStorage.getItem(`${STORAGE_KEY_PREFIX}siteConditions`);
    expect(Object.keys(JSON.parse(json).value)).toHaveLength(200);
    expect(json.length).toBeLessThan(250_000);
  });
});
