import { openProxiedDatabase } from "@tests/server/support/databaseProxy";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { createTestServer, sendRequest } from "@tests/server/support/testServer";
import { describe, expect, it, vi } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();

describe("rate limit", () => {
  /** Sends one request per `X-Forwarded-For` value from 127.0.0.1, with a limit of one. */
  async function listStatusCodes(trustedProxies: string[], forwardedAddresses: string[]) {
    const config = { rateLimitPerMinute: 1, trustedProxies };
    const { server } = await createTestServer(database, { config });
    const statusCodes = [];
    for (const addresses of forwardedAddresses) {
      const headers = { "x-forwarded-for": addresses };
      statusCodes.push((await server.inject({ url: "/layers", headers })).statusCode);
    }
    return statusCodes;
  }

  it("counts the requests of all routes toward one limit", async () => {
    const { server } = await createTestServer(database, { config: { rateLimitPerMinute: 1 } });
    await server.inject("/layers");

    const response = await server.inject("/tiles/bathy/0/0/0");

    expect(response.statusCode).toBe(429);
  });

  it("sends Retry-After past the limit", async () => {
    const { server } = await createTestServer(database, { config: { rateLimitPerMinute: 1 } });
    await server.inject("/layers");

    const response = await server.inject("/layers");

    expect(response.headers["retry-after"]).toMatch(/^\d+$/);
  });

  it("counts each client behind a trusted proxy separately", async () => {
    const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1"];

    expect(await listStatusCodes(["127.0.0.1"], addresses)).toEqual([200, 200, 429]);
  });

  it("ignores X-Forwarded-For when no proxy is trusted", async () => {
    expect(await listStatusCodes([], ["192.0.2.1", "192.0.2.2"])).toEqual([200, 429]);
  });

  it("identifies a client by the address that the trusted proxy appended", async () => {
    const addresses = ["192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1"];

    expect(await listStatusCodes(["127.0.0.1"], addresses)).toEqual([200, 429]);
  });
});

describe("log", () => {
  it("records the route and status of a request", async () => {
    const { server, logLines } = await createTestServer(database);

    await server.inject("/point?lat=7.32542&lon=134.49");

    expect(JSON.parse(logLines[0])).toMatchObject({ route: "/point", statusCode: 200 });
  });

  it.each([
    ["a valid request", "/point?lat=7.32542&lon=134.49"],
    ["an invalid request", "/sites/history?lat=7.32542"],
    ["an unknown route", "/points?lat=7.32542&lon=134.49"],
  ])("omits the coordinates of %s", async (_, url) => {
    const { server, logLines } = await createTestServer(database);

    await server.inject(url);

    expect(logLines.join()).not.toContain("7.32542");
  });

  it("records a failed tile request without its column and row", async () => {
    const proxy = await openProxiedDatabase(databaseUrl);
    const { server, logLines } = await createTestServer(proxy.database);
    proxy.startOutage();

    await server.inject("/tiles/bathy/7/223/58");

    expect(logLines.join()).toContain('"route":"/tiles/bathy/:z/:x/:y"');
    expect(logLines.join()).not.toContain("223/58");
  });
});

it("does not disclose the cause of an internal error", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);
  proxy.startOutage();

  const response = await sendRequest(proxy.database, "/layers");

  expect(response.json()).toEqual({
    statusCode: 500,
    error: "Internal Server Error",
    message: "The server could not complete the request",
  });
});

it("describes every route in /openapi.json", async () => {
  const response = await sendRequest(database, "/openapi.json");

  expect(Object.keys(response.json().paths).sort()).toEqual([
    "/health",
    "/layers",
    "/point",
    "/sites/climatology",
    "/sites/history",
    "/tiles/bathy/{z}/{x}/{y}",
    "/tiles/{layer}/{date}/{z}/{x}/{y}",
  ]);
});

it("completes a keep-alive request that is in progress when it closes", async () => {
  const { server } = await createTestServer(database);
  let shutdown;
  server.addHook("preHandler", async () => {
    shutdown = server.close();
    await vi.waitUntil(() => !server.server.listening);
  });
  const url = await server.listen({ host: "127.0.0.1", port: 0 });

  const response = await fetch(`${url}/health`);
  await shutdown;

  expect(await response.json()).toMatchObject({ status: "ok" });
});
