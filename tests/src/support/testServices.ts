import { readFileSync } from "node:fs";
import { once } from "es-toolkit";
import { createFakeChartPage } from "./fakeChartPage";
import { createFakeServer } from "./fakeServer";
import { createMemoryFileStore } from "./memoryFileStore";
import { STORAGE_KEY_PREFIX } from "./storedRecords";

export const TEST_TIME = "2027-01-09T12:00:00.000Z";

export const FREE_ENTITLEMENT = {
  premium: false,
  productId: null,
  expiresAt: null,
  checkedAt: TEST_TIME,
};

export const PREMIUM_ENTITLEMENT = {
  premium: true,
  productId: "premium.yearly",
  expiresAt: "2028-01-09T12:00:00.000Z",
  checkedAt: TEST_TIME,
};

const readBasemap = once(() => new Uint8Array(readFileSync("assets/generated/basemap.pmtiles")));

function createBilling(entitlement) {
  return {
    getPlans: jest.fn(async () => [
      { id: "premium.yearly", period: "year", price: 39.99, currencyCode: "USD" },
      { id: "premium.monthly", period: "month", price: 5.99, currencyCode: "USD" },
    ]),
    purchase: jest.fn(async () => PREMIUM_ENTITLEMENT),
    restore: jest.fn(async () => entitlement),
    getEntitlement: jest.fn(async () => entitlement),
  };
}

function createNetwork(server) {
  let listener;
  return {
    watchConnection(onChange) {
      listener = onChange;
      onChange(server.connection !== "unreachable");
      return () => undefined;
    },
    /** Switches airplane mode off or on. */
    setConnected(isConnected) {
      server.connection = isConnected ? "online" : "unreachable";
      listener?.(isConnected);
    },
  };
}

/** Stand-ins for one phone. Reusing them for a second start of the app simulates a restart. */
export function createTestServices({ isPremium = false } = {}) {
  const server = createFakeServer();
  const chartPage = createFakeChartPage();
  return {
    server,
    chartPage,
    serverUrl: "https://photic.test",
    httpAdapter: server.adapter,
    storageKeyPrefix: STORAGE_KEY_PREFIX,
    billing: createBilling(isPremium ? PREMIUM_ENTITLEMENT : FREE_ENTITLEMENT),
    tileFiles: createMemoryFileStore(),
    basemapSource: {
      getKey: () => "basemap",
      getBytes: async (offset, length) => ({
        data: readBasemap().slice(offset, offset + length).buffer,
      }),
    },
    ChartHost: chartPage.Host,
    location: {
      getPermission: jest.fn(async () => "denied"),
      requestPermission: jest.fn(async () => "denied"),
      watchPosition: jest.fn(() => () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    network: createNetwork(server),
    dialogs: { showNotice: jest.fn(), requestConfirmation: jest.fn(async () => true) },
    documents: {
      pickDocument: jest.fn(async () => null),
      shareDocument: jest.fn(async () => undefined),
    },
    shareText: jest.fn(async () => undefined),
  };
}
