import { createHttpClient } from "@server/sources/httpClient";
import { createStatusFault, FAULTS } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { beforeEach, expect, it } from "vitest";

const provider = await setUpLoopbackProvider();

const FILE_URL = `${provider.origin}/file`;
const client = createHttpClient({ retryCount: 2, retryDelayMs: 1 });
const parseJson = (bytes: Buffer) => JSON.parse(bytes.toString());

beforeEach(() => {
  provider.files.set("/file", '{ "secchiM": 10 }');
});

it("names the application in User-Agent", async () => {
  await client.download(FILE_URL, parseJson);

  expect(provider.listRequests(/file/)[0].userAgent).toBe("Photic/1.0");
});

it.each([
  ...[408, 429, 500, 502, 503, 504].map((status) => [`HTTP ${status}`, createStatusFault(status)]),
  ["an HTML body", FAULTS.htmlBody],
  ["a body that the parser rejects", FAULTS.truncatedBody],
  ["a connection that closes during the body", FAULTS.closedConnection],
])("retries after %s", async (_, fault) => {
  provider.injectFault(/file/, fault, 2);

  expect(await client.download(FILE_URL, parseJson)).toEqual({ secchiM: 10 });
});

it("retries after a timeout", async () => {
  provider.injectFault(/file/, FAULTS.timeout, 1);
  const shortTimeoutClient = createHttpClient({ timeoutMs: 200, retryCount: 9, retryDelayMs: 1 });

  expect(await shortTimeoutClient.download(FILE_URL, parseJson)).toEqual({ secchiM: 10 });
});

it.each([
  [3, 500],
  [1, 404],
])("makes %i attempts when every answer is HTTP %i", async (attemptCount, status) => {
  provider.injectFault(/file/, createStatusFault(status));

  await expect(client.download(FILE_URL, parseJson)).rejects.toThrow(`HTTP ${status}`);

  expect(provider.listRequests(/file/)).toHaveLength(attemptCount);
});

it("resolves to undefined for a status in absentStatuses", async () => {
  expect(await client.download(`${provider.origin}/missing`, parseJson, [403])).toBeUndefined();
});

it("omits the query from its error message", async () => {
  provider.injectFault(/file/, createStatusFault(401));

  await expect(client.download(`${FILE_URL}?user=secret`, parseJson)).rejects.toMatchObject({
    message: `GET ${FILE_URL} failed: HTTP 401`,
  });
});
