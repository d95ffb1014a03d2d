import { sortBy } from "es-toolkit";
import * as fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";
import { getRegionArea, listRegionKeys } from "@/offline/regions/regionTiles";
import { downloadMissingTiles } from "@/offline/regions/tileDownload";
import { listEntitledTileSets } from "@/offline/tileSets";
import { WORLD_BOX } from "@core/geography";
import { positionArbitrary } from "@tests/support/geographyArbitraries";
import { startTileStores } from "@tests/support/nodeTileStores";
import { createSampleSources } from "@dev/sources/sampleSources";
import { serveSampleData } from "@tests/support/sampleApi";

const MAX_ZOOMS = { vis: 1, sst: 0, chl: 0, currents: 0, bathy: 2 };
const SELECTION = { dayCounts: { vis: 2, sst: 1, chl: 1, currents: 1 }, hasBathymetry: true };
const WORLD_AREA = getRegionArea({ bounds: WORLD_BOX, zoom: 0 });

let server;
let stores;
let previousDate;

beforeAll(async () => {
  server = await serveSampleData(createSampleSources(MAX_ZOOMS), SELECTION);
  stores = await startTileStores({ serverUrl: server.url });
  await stores.setConnected(true);
  const { layers } = stores.catalog.state;
  previousDate = layers[0].publishedDates.at(-2);
  const tileSets = [null, previousDate].flatMap((date) => listEntitledTileSets(layers, true, date));
  await downloadMissingTiles({
    ...stores,
    keys: listRegionKeys(WORLD_AREA, tileSets),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  await stores.setConnected(false);
  // Stopping ends the probes, so the stores stay offline although the server is still running.
  stores.stop();
});

afterAll(() => server.close());

async function readServerAndOfflineSamples(pointCount, pickedDate = undefined) {
  const serverSamples = [];
  const offlineSamples = [];
  // Sorted by longitude, so that each tile is decoded once.
  for (const position of sortBy(fc.sample(fc.noBias(positionArbitrary), pointCount), ["lon"])) {
    serverSamples.push(await stores.api.fetchPoint(position, pickedDate));
    offlineSamples.push(
      (await stores.cachedPoints.readCachedPoint(position, { pickedDate })).sample,
    );
  }
  return { serverSamples, offlineSamples };
}

it("reads 1,000 random points the same offline as from /point", async () => {
  const { serverSamples, offlineSamples } = await readServerAndOfflineSamples(1000);

  expect(offlineSamples).toEqual(serverSamples);
  // Two lists of empty readouts would also be equal.
  expect(new Set(offlineSamples.map(({ visQuality }) => visQuality))).toEqual(
    new Set(["satellite", "dilated", "none"]),
  );
});

it("reads the points of a picked day the same offline as from /point", async () => {
  const { serverSamples, offlineSamples } = await readServerAndOfflineSamples(100, previousDate);

  expect(offlineSamples).toEqual(serverSamples);
});
