import { setImmediate as flushPromises } from "node:timers/promises";
import * as Location from "expo-location";
import { phoneLocation } from "@/services/phone/phoneLocation";

jest.mock("expo-location");

const LAST_KNOWN_LOCATION = { coords: { latitude: 1, longitude: 2 } };
const CURRENT_LOCATION = { coords: { latitude: 3, longitude: 4 } };

const onPosition = jest.fn();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(LAST_KNOWN_LOCATION);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

it("returns the status of a permission request", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await phoneLocation.requestPermission()).toBe("denied");
});

it("does not request a permission that is already granted", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });

  await phoneLocation.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("reports the last known position before the first fix", async () => {
  phoneLocation.watchPosition(onPosition);
  await flushPromises();

  expect(onPosition.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
});

it("drops the last known position when a fix arrives first", async () => {
  phoneLocation.watchPosition(onPosition);

  const [, reportFix] = Location.watchPositionAsync.mock.lastCall;
  reportFix(CURRENT_LOCATION);
  await flushPromises();

  expect(onPosition.mock.calls).toEqual([[{ lat: 3, lon: 4 }]]);
});

it("reports nothing when location services fail", async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error("disabled"));
  Location.watchPositionAsync.mockRejectedValue(new Error("disabled"));

  phoneLocation.watchPosition(onPosition);
  await flushPromises();

  expect(onPosition).not.toHaveBeenCalled();
});

describe("when stopped before the native watch has started", () => {
  beforeEach(async () => {
    const stopWatching = phoneLocation.watchPosition(onPosition);
    stopWatching();
    await flushPromises();
  });

  it("removes the native watch", () => {
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it("reports no position", () => {
    expect(onPosition).not.toHaveBeenCalled();
  });
});
