import AsyncStorage from "@react-native-async-storage/async-storage";
import { STORAGE_KEY_PREFIX } from "@tests/src/support/storedRecords";
import { createSite, createSites } from "@tests/support/sites";
import { openSiteStore } from "./openSiteStore";

const SITES_KEY = `${STORAGE_KEY_PREFIX}sites`;
const DRAFT = { name: "Blue Corner", notes: "", lat: 7.13, lon: 134.22 };

it("loads a saved site after a restart", async () => {
  await (await openSiteStore()).addSites([DRAFT]);

  expect((await openSiteStore()).state.sites).toMatchObject([DRAFT]);
});

it("trims the name", async () => {
  const store = await openSiteStore();

  await store.addSites([{ ...DRAFT, name: "  Blue Corner\n" }]);

  expect(store.state.sites[0].name).toBe("Blue Corner");
});

it("counts an emoji as one character of the name", async () => {
  const store = await openSiteStore();

  await store.addSites([{ ...DRAFT, name: "🐠".repeat(60) }]);

  expect(store.state.sites[0].name).toBe("🐠".repeat(60));
});

it.each([
  ["a blank name", { name: " \u200B " }, "nameRequired"],
  ["a name of 61 characters", { name: "a".repeat(61) }, "nameTooLong"],
  ["notes of 501 characters", { notes: "a".repeat(501) }, "notesTooLong"],
  ["latitude 90.1", { lat: 90.1 }, "too_big"],
  ["longitude -180.1", { lon: -180.1 }, "too_small"],
])("rejects %s", async (_description, fields, expectedError) => {
  const store = await openSiteStore();

  await expect(store.addSites([{ ...DRAFT, ...fields }])).rejects.toThrow(expectedError);
});

it.each([
  ["Blue Corner", " blue  CORNER "],
  ["Cañón", "Can\u0303o\u0301n"],
  ["Straße", "STRASSE"],
  ["Reef 1", "Ｒｅｅｆ １"],
])("treats %j and %j as the same name", async (savedName, name) => {
  const store = await openSiteStore([createSite(0, { name: savedName })]);

  await expect(store.addSites([{ ...DRAFT, name }])).rejects.toThrow("nameTaken");
});

it("saves only one of two concurrent sites with the same name", async () => {
  const store = await openSiteStore();

  await Promise.allSettled([store.addSites([DRAFT]), store.addSites([DRAFT])]);

  expect(store.state.sites).toHaveLength(1);
});

it("rejects site 201", async () => {
  const store = await openSiteStore(createSites(200));

  await expect(store.addSites([DRAFT])).rejects.toThrow("at most 200, received 201");
});

it("lets a site change the case of its own name", async () => {
  const site = createSite(0, DRAFT);
  const store = await openSiteStore([site]);

  await store.updateSite(site.id, { ...DRAFT, name: "BLUE CORNER" });

  expect(store.state.sites[0].name).toBe("BLUE CORNER");
});

it("keeps a site whose deletion fails to write", async () => {
  const site = createSite(0);
  const store = await openSiteStore([site]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await expect(store.deleteSite(site.id)).rejects.toThrow("disk full");

  expect(store.state.sites).toEqual([site]);
});

it("keeps the record under 1 MB with 200 sites of the largest size", async () => {
  const drafts = createSites(200).map((site) => ({
    ...site,
    name: site.name + "🐠".repeat(52),
    notes: "🐠".repeat(500),
  }));

  await (await openSiteStore()).addSites(drafts);

  expect(Buffer.byteLength(await AsyncStorage.getItem(SITES_KEY))).toBeLessThan(1_000_000);
});

describe.each([
  ["invalid", '{"version":1,"value":{"sites":[{"name":"Sec'],
  ["newerVersion", '{"version":2,"value":{"groups":[]}}'],
])("a stored record that is %s", (failure, json) => {
  beforeEach(() => AsyncStorage.setItem(SITES_KEY, json));

  it("is reported", async () => {
    expect((await openSiteStore()).onLoadFailure).toHaveBeenCalledWith("sites", failure);
  });

  it("is preserved when a site is added", async () => {
    await Promise.allSettled([(await openSiteStore()).addSites([DRAFT])]);

    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(rows.map(([, value]) => value)).toContain(json);
  });
});
