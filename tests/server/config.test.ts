import { parseConfig } from "@server/config";
import { expect, it } from "vitest";

const DATABASE_URL = "postgres://photic:secret@localhost/photic";

it("listens on loopback by default", () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ host: "127.0.0.1", port: 3000 });
});

it("trusts no proxy by default", () => {
  expect(parseConfig({ DATABASE_URL }).trustedProxies).toEqual([]);
});

it("treats an empty variable as unset", () => {
  expect(parseConfig({ DATABASE_URL, PORT: "" }).port).toBe(3000);
});

it("removes the trailing slash of a base URL", () => {
  const config = parseConfig({ DATABASE_URL, GIBS_BASE_URL: "http://127.0.0.1:8790/gibs/" });

  expect(config.gibsBaseUrl).toBe("http://127.0.0.1:8790/gibs");
});

it("splits TRUSTED_PROXIES into addresses and ranges", () => {
  const config = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: "::1, 192.0.2.0/24" });

  expect(config.trustedProxies).toEqual(["::1", "192.0.2.0/24"]);
});

it("requires DATABASE_URL", () => {
  expect(() => parseConfig({})).toThrow("DATABASE_URL: is required");
});

it.each([
  ["PORT", "65536"],
  ["LOG_LEVEL", "verbose"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["TRUSTED_PROXIES", "true"],
  ["IMAGERY_CACHE_MB", "2GB"],
  ["GIBS_BASE_URL", "file:///gibs"],
])("names %s when its value is %s", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

it("omits the value of an invalid DATABASE_URL from the error", () => {
  expect(() => parseConfig({ DATABASE_URL: "mysql://photic:secret@localhost" })).toThrow(
    /^Invalid environment\. DATABASE_URL: must start with postgres:\/\/$/,
  );
});
