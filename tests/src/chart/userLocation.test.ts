import { setAppState } from "@tests/src/support/appState";
import { CAMERA, startChart } from "@tests/src/support/startChart";
import { createTestServices } from "@tests/src/support/testServices";

const FIX = { lat: -8.5, lon: 119.5 };
const WORLD_CAMERA = { lat: 15, lon: -60, zoom: 1, bearingDeg: 0, pitchDeg: 0 };

async function startFirstLaunch(permission) {
  const services = createTestServices();
  const { location } = services;
  location.getPermission.mockResolvedValue("undetermined");
  location.requestPermission.mockResolvedValue(permission);
  const reportFix = () => location.watchPosition.mock.lastCall[0](FIX);
  return { ...(await startChart(services)), location, reportFix };
}

it("centres the chart on the first fix of the first launch", async () => {
  const { reportFix, getPageCamera } = await startFirstLaunch("granted");

  reportFix();

  expect(getPageCamera()).toEqual({ lat: -8.5, lon: 119.5, zoom: 8 });
});

it.each(["granted", "denied"])(
  "shows the world view while permission is %s and no fix has arrived",
  async (permission) => {
    const { getPageCamera } = await startFirstLaunch(permission);

    expect(getPageCamera()).toEqual(WORLD_CAMERA);
  },
);

it("ignores a fix that arrives after the user has moved the chart", async () => {
  const { settleView, reportFix, listMessages } = await startFirstLaunch("granted");
  await settleView(WORLD_CAMERA);
  await settleView(CAMERA);

  reportFix();

  expect(listMessages("setCamera")).toHaveLength(1);
});

it("reports a timeout after 20 s without a fix", async () => {
  const { userLocation } = await startFirstLaunch("granted");

  await jest.advanceTimersByTimeAsync(20_000);

  expect(userLocation.state.status).toBe("timedOut");
});

it("does not ask again on a later launch", async () => {
  const { settleView, services, location } = await startFirstLaunch("denied");
  await settleView();

  await startChart(services);

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

it("keeps the last view when a fix arrives on a later launch", async () => {
  const { settleView, services, location, reportFix } = await startFirstLaunch("granted");
  await settleView(CAMERA);
  location.getPermission.mockResolvedValue("granted");
  const { getPageCamera } = await startChart(services);

  reportFix();

  expect(getPageCamera()).toEqual(CAMERA);
});

it("follows the device once permission is granted in the system settings", async () => {
  const { userLocation, location, reportFix } = await startFirstLaunch("denied");
  location.getPermission.mockResolvedValue("granted");
  setAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  reportFix();

  expect(userLocation.state.position).toEqual(FIX);
});

it("discards the fix when the app enters the background", async () => {
  const { userLocation, reportFix } = await startFirstLaunch("granted");
  reportFix();

  setAppState("background");

  expect(userLocation.state.position).toBeNull();
});
