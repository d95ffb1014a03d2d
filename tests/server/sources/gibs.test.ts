import { createGibsSource } from "@server/sources/gibs";
import { createHttpClient } from "@server/sources/httpClient";
import {
  createStatusFault,
  FAULTS,
  startLoopbackServer,
} from "@tests/server/support/loopbackProviderServer";
import { afterAll, beforeEach, expect, it } from "vitest";

const provider = await startLoopbackServer();
afterAll(() => provider.close());

const JPEG = Buffer.from("ffd8000102030405060708ffd9", "hex");
const MATRIX_PATH = "/VIIRS/default/2027-01-07/GoogleMapsCompatible_Level9";

beforeEach(() => {
  provider.reset();
  provider.files.set(`${MATRIX_PATH}/7/48/37.jpeg`, JPEG);
});

function fetchTile(timeoutMs?: number) {
  const httpClient = createHttpClient({ timeoutMs, retryCount: 1, retryDelayMs: 1 });
  const source = createGibsSource(provider.origin, httpClient);
  return source.fetchTile({ productId: "VIIRS", date: "2027-01-07", z: 7, x: 37, y: 48 });
}

it("requests the row before the column", async () => {
  expect(await fetchTile()).toEqual(JPEG);
});

it("resolves to undefined for the 404 of a day without imagery", async () => {
  provider.injectFault(/jpeg/, createStatusFault(404));

  expect(await fetchTile()).toBeUndefined();
});

it.each([
  ["status 429", createStatusFault(429), "HTTP 429"],
  ["status 500", createStatusFault(500), "HTTP 500"],
  ["status 403", createStatusFault(403), "HTTP 403"],
  ["an HTML body with status 200", FAULTS.htmlBody, "HTML body"],
  ["a truncated JPEG", FAULTS.truncatedBody, "not a complete JPEG"],
])("rejects %s and names the cause", async (_, fault, cause) => {
  provider.injectFault(/jpeg/, fault);

  await expect(fetchTile()).rejects.toThrow(cause);
});

it("rejects when the provider does not answer", async () => {
  provider.injectFault(/jpeg/, FAULTS.timeout);

  await expect(fetchTile(20)).rejects.toThrow("timeout");
});

it("omits the row and column from an error", async () => {
  provider.injectFault(/jpeg/, createStatusFault(500));

  await expect(fetchTile()).rejects.toEqual(
    new Error(`GET ${provider.origin}${MATRIX_PATH}/7/{y}/{x}.jpeg failed: HTTP 500`),
  );
});
