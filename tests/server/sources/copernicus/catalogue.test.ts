import { findDatasetVersion } from "@server/sources/copernicus/catalogue";
import { createCopernicusClient } from "@server/sources/copernicus/copernicusClient";
import { createHttpClient } from "@server/sources/httpClient";
import { createStatusFault } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { expect, it } from "vitest";

const provider = await setUpLoopbackProvider();

const DATASET = { productId: "PRODUCT", datasetId: "secchi", variables: ["ZSD"] };
const PAST = "2020-01-01T00:00:00.000Z";
const FUTURE = "2999-01-01T00:00:00.000Z";

const httpClient = createHttpClient({ retryCount: 0 });
const client = createCopernicusClient(httpClient, provider.config.copernicusConfigUrl);

function putItem(idSuffix: string, properties = {}) {
  return provider.putDataset(DATASET, {}, { idSuffix, properties });
}

async function findSelectedItemId() {
  return (await findDatasetVersion(client, DATASET)).storeUrl.split("/").at(-2);
}

it("selects the highest version", async () => {
  await putItem("_202207");
  await putItem("_202411", { admp_released_date: null, admp_retired_date: null });
  await putItem("_202311", { admp_released_date: PAST });

  expect(await findSelectedItemId()).toBe("secchi_202411");
});

it.each([
  ["is in preparation", { admp_in_preparation: true }],
  ["is retired", { admp_retired_date: PAST }],
  ["has a retirement date", { admp_retired_date: FUTURE }],
  ["has a future release date", { admp_released_date: FUTURE }],
])("prefers an older version to one that %s", async (_, properties) => {
  await putItem("_202411", properties);
  await putItem("_202311");

  expect(await findSelectedItemId()).toBe("secchi_202311");
});

it("prefers a version with a retirement date to one that is not released", async () => {
  await putItem("_202411", { admp_released_date: FUTURE });
  await putItem("_202311", { admp_retired_date: FUTURE });

  expect(await findSelectedItemId()).toBe("secchi_202311");
});

it("finds a dataset without a version suffix", async () => {
  await putItem("");

  expect(await findSelectedItemId()).toBe("secchi");
});

it.each(["-climatology_202411", "_202311--ext--coords"])(
  "prefers secchi_202311 to secchi%s",
  async (idSuffix) => {
    await putItem(idSuffix);
    await putItem("_202311");

    expect(await findSelectedItemId()).toBe("secchi_202311");
  },
);

it("skips a listed item that is missing", async () => {
  await putItem("_202311");
  await putItem("_202411");
  provider.injectFault(/202411/, createStatusFault(403));

  expect(await findSelectedItemId()).toBe("secchi_202311");
});

it("tries the next catalogue when the first does not answer", async () => {
  await putItem("_202311");
  provider.putCatalogues(["/unavailable", "/stac"]);

  expect(await findSelectedItemId()).toBe("secchi_202311");
});

it("fails when every version is retired", async () => {
  await putItem("_202311", { admp_retired_date: PAST });

  await expect(findSelectedItemId()).rejects.toThrow("No catalogue has a version of secchi");
});
