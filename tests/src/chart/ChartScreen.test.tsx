import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { setAppState } from "@tests/src/support/appState";
import {
  failPage,
  getPageCamera,
  getPageLayers,
  longPressChart,
  moveChart,
  sendPageMessage,
} from "@tests/src/support/chartActions";
import { createLayers } from "@tests/src/support/fakeServer";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { disconnectNetwork, getButton } from "@tests/src/support/screenActions";
import { createTestServices } from "@tests/src/support/testServices";
import { createSite, MARKUP_NAME } from "@tests/support/sites";
import { createCell } from "@tests/support/valueTiles";

describe("data bar", () => {
  it("shows the visibility under the crosshair", async () => {
    const { chartPage } = await renderApp();

    await moveChart(chartPage);

    expect(getButton("Visibility at the crosshair: 12.0 m")).toBeOnTheScreen();
  });

  it("follows a pan that has not settled", async () => {
    const { chartPage } = await renderApp();
    await moveChart(chartPage);

    await moveChart(chartPage, { lon: 60, isSettled: false });

    expect(getButton("Visibility at the crosshair: Not saved")).toBeOnTheScreen();
  });

  it("shows the chart's day offline, although an older day is cached in more detail", async () => {
    const { chartPage, server, network } = await renderApp();
    await moveChart(chartPage);
    await moveChart(chartPage, { zoom: 2 });
    server.layers = createLayers("2027-01-09");
    server.cells.vis = createCell([20]);
    await act(async () => network.setConnected(true));
    await advanceTime(1000);

    await act(async () => network.setConnected(false));
    await moveChart(chartPage, { zoom: 2 });

    expect(getButton("Visibility at the crosshair: ≈ 24.0 m")).toBeOnTheScreen();
  });
});

describe("controls", () => {
  it("turns the contours off", async () => {
    const { user, chartPage } = await renderApp();

    await user.press(screen.getByRole("switch", { name: "Contours", checked: true }));

    expect(getPageLayers(chartPage).contours).toBeNull();
  });

  it("labels the contours in feet", async () => {
    const { chartPage } = await renderApp({ settings: { units: "imperial" } });

    const labels = getPageLayers(chartPage).contours.levels.map(({ label }) => label);

    expect(labels).toEqual(["10 ft", "16 ft", "33 ft", "49 ft", "66 ft", "98 ft"]);
  });

  it.each([
    ["Show in 3D", { pitchDeg: 0 }, { pitchDeg: 50 }],
    ["Show in 2D", { pitchDeg: 20 }, { pitchDeg: 0 }],
    ["Turn north up", { bearingDeg: 40 }, { bearingDeg: 0 }],
  ])("%s changes the camera from %j to %j", async (name, camera, expectedCamera) => {
    const { user, chartPage } = await renderApp();
    await moveChart(chartPage, { ...camera, isSettled: false });

    await user.press(getButton(name));

    expect(getPageCamera(chartPage)).toEqual(expectedCamera);
  });

  it("has no compass while north is up", async () => {
    await renderApp();

    expect(screen.queryByRole("button", { name: "Turn north up" })).toBeNull();
  });
});

describe("site markers", () => {
  const site = createSite(1, { name: MARKUP_NAME });

  it("sends a site's name as typed", async () => {
    const { chartPage } = await renderApp({ sites: [site] });

    expect(chartPage.getLastMessage("setMarkers").markers.sites[0].name).toBe(
      `</script><b>"Diver's" & co`,
    );
  });

  it("opens the detail of a pressed site", async () => {
    const { chartPage, getPathname } = await renderApp({ sites: [site] });

    await sendPageMessage(chartPage, { type: "sitePress", siteId: site.id });

    expect(getPathname()).toBe("/sites/00000000-0000-4000-8000-000000000001");
  });
});

describe("motion", () => {
  it("pauses while another screen covers the chart", async () => {
    const { user, chartPage } = await renderApp();

    await user.press(getButton("Settings"));

    expect(getPageLayers(chartPage).motion).toBe("paused");
  });

  it("pauses in the background", async () => {
    const { chartPage } = await renderApp();

    await act(async () => setAppState("background"));

    expect(getPageLayers(chartPage).motion).toBe("paused");
  });

  it("follows the reduce-motion setting", async () => {
    const { chartPage } = await renderApp();
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === "reduceMotionChanged",
    );

    await act(async () => listener(true));

    expect(getPageLayers(chartPage).motion).toBe("reduced");
  });
});

describe("recovery", () => {
  const STATE_MESSAGE_TYPES = ["setLayer", "setOpacity", "setMarkers", "setTheme"];

  it.each([
    ["reloads itself", { type: "pageReady" }],
    ["fails", { type: "pageFailed", reason: "a worker did not answer" }],
  ])(
    "restores layers, date, opacity and markers after the page %s",
    async (_description, message) => {
      const { user, chartPage } = await renderApp({ sites: [createSite(1)] });
      await user.press(getButton("Date: Fri 8 Jan"));
      await user.press(getButton("Wed 6 Jan"));
      await longPressChart(chartPage);
      const expectedMessages = STATE_MESSAGE_TYPES.map(chartPage.getLastMessage);
      chartPage.receivedMessages = [];

      await sendPageMessage(chartPage, message);

      expect(STATE_MESSAGE_TYPES.map(chartPage.getLastMessage)).toEqual(expectedMessages);
    },
  );

  it("shows the failure after two automatic reloads", async () => {
    const { chartPage } = await renderApp();

    await failPage(chartPage, 3);

    expect(screen.getByText("The chart didn’t load")).toBeOnTheScreen();
  });

  it("loads the page again on Try again", async () => {
    const { user, chartPage } = await renderApp();
    await failPage(chartPage, 3);
    chartPage.receivedMessages = [];

    await user.press(getButton("Try again"));
    await advanceTime();

    expect(getPageLayers(chartPage).overlay.layerId).toBe("vis");
  });

  it("shows the failure when the page never starts", async () => {
    await renderApp({ services: { ...createTestServices(), ChartHost: () => null } });

    for (let loadIndex = 0; loadIndex < 3; loadIndex += 1) await advanceTime(30_000);

    expect(screen.getByText("The chart didn’t load")).toBeOnTheScreen();
  });

  it("does not time the page out while another screen covers it", async () => {
    await renderApp({
      url: "/sites",
      services: { ...createTestServices(), ChartHost: () => null },
    });

    for (let loadIndex = 0; loadIndex < 3; loadIndex += 1) await advanceTime(30_000);

    expect(screen.queryByText("The chart didn’t load", { includeHiddenElements: true })).toBeNull();
  });
});

describe("notices", () => {
  it("explains the location request on first launch", async () => {
    const services = createTestServices();
    services.location.getPermission.mockResolvedValue("undetermined");
    services.location.requestPermission.mockReturnValue(new Promise(() => undefined));

    await renderApp({ services });

    expect(screen.getByText("Find clear water near you")).toBeOnTheScreen();
  });

  it("leads to the system settings when location is denied", async () => {
    const { user, location } = await renderApp();
    await user.press(getButton("Show my position"));

    await user.press(getButton("Allow location"));

    expect(location.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("explains a server with no data yet", async () => {
    const services = createTestServices();
    services.server.layers = createLayers(null);

    await renderApp({ services });

    expect(screen.getByText("The first day is on its way")).toBeOnTheScreen();
  });

  it("explains a first launch without a network", async () => {
    const services = createTestServices();
    services.network.setConnected(false);

    await renderApp({ services });

    expect(screen.getByText("Connect once to get started")).toBeOnTheScreen();
  });

  it("names the cached date in the offline badge", async () => {
    const { chartPage, network } = await renderApp();
    await moveChart(chartPage);

    await disconnectNetwork(network);

    expect(screen.getByText("Offline – showing cached data from 8 Jan")).toBeOnTheScreen();
  });
});
