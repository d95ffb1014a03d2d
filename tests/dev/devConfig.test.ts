import { assertPortIsFree, getApiConfig, getMetroConfig } from "@dev/devConfig";
import { describe, expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "./loopbackListener";

const DATABASE_URL = "postgres://localhost/photic_sample";
const NETWORK_API = { host: "0.0.0.0", port: 3000 };

describe("getApiConfig", () => {
  it("listens on the local network at port 3000 by default", () => {
    expect(getApiConfig({}, DATABASE_URL)).toMatchObject({ host: "0.0.0.0", port: 3000 });
  });

  it("listens on loopback in CI", () => {
    expect(getApiConfig({ CI: "true" }, DATABASE_URL).host).toBe("127.0.0.1");
  });

  it("takes its address from HOST and PORT", () => {
    const config = getApiConfig({ HOST: "localhost", PORT: "4000" }, DATABASE_URL);

    expect(config).toMatchObject({ host: "localhost", port: 4000 });
  });

  it("never uses the database that DATABASE_URL names", () => {
    const config = getApiConfig({ DATABASE_URL: "postgres://localhost/photic" }, DATABASE_URL);

    expect(config.databaseUrl).toBe("postgres://localhost/photic_sample");
  });
});

describe("getMetroConfig", () => {
  it("passes the API port and the data mode to the dev entry", () => {
    expect(getMetroConfig({}, NETWORK_API, "live").environment).toMatchObject({
      EXPO_PUBLIC_API_PORT: "3000",
      EXPO_PUBLIC_DATA_MODE: "live",
    });
  });

  it("serves the local network when the API does", () => {
    expect(getMetroConfig({}, NETWORK_API, "sample").cliArguments).toContain("--lan");
  });

  it.each([
    ["in CI", { CI: "true" }, "0.0.0.0"],
    ["when the API is on loopback", {}, "127.0.0.1"],
  ])("stays off the local network %s", (_condition, environment, host) => {
    expect(getMetroConfig(environment, { host, port: 3000 }, "sample")).toMatchObject({
      cliArguments: ["start", "dev/app", "--port", "8081", "--localhost"],
      environment: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    });
  });
});

describe("assertPortIsFree", () => {
  it("names the variable to set when the port is in use", async () => {
    const { port, close } = await listenOnLoopback();
    onTestFinished(close);

    await expect(assertPortIsFree("127.0.0.1", port, "PORT")).rejects.toThrow(
      `Port ${port} is in use. Stop the process that uses it, or set PORT to another port.`,
    );
  });
});
