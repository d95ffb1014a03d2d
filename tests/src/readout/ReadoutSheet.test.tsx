import { fireEvent, screen } from "@testing-library/react-native";
import {
  getPageCamera,
  longPressChart,
  moveChart,
  OPEN_OCEAN,
  sendPageMessage,
} from "@tests/src/support/chartActions";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { disconnectNetwork, getButton } from "@tests/src/support/screenActions";
import { createSite, MARKUP_NAME } from "@tests/support/sites";
import { createCell } from "@tests/support/valueTiles";

async function openReadout({ cells = {}, ...options } = {}) {
  const app = await renderApp(options);
  Object.assign(app.server.cells, cells);
  await longPressChart(app.chartPage);
  return app;
}

describe("values", () => {
  it("is titled with the coordinates of the long-pressed spot", async () => {
    await openReadout();

    expect(screen.getByRole("heading", { name: "20°03.75′ S, 120°03.75′ W" })).toBeOnTheScreen();
  });

  it("opens on a crosshair tap", async () => {
    const { chartPage } = await renderApp();

    await sendPageMessage(chartPage, { type: "centerPress", position: OPEN_OCEAN });

    expect(screen.getByText("12.0 m")).toBeOnTheScreen();
  });

  it.each([
    ["12.0 m", { vis: createCell([10]) }],
    ["Fri 8 Jan · yesterday", {}],
    ["≈ 12.0 m", { vis: createCell([10], { isDilated: true }) }],
    ["Last clear satellite view: 5 Jan", { vis: createCell([10], { ageDays: 3 }) }],
    ["Half of diver reports fall in 12–25 m", { vis: createCell([20.5]) }],
    ["Shallow: the seabed can skew the estimate", { bathy: createCell([8]) }],
    ["Too close to shore", { bathy: null }],
    ["No data (cloud or land)", { vis: null }],
  ])("shows “%s”", async (expectedText, cells) => {
    await openReadout({ cells });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a subscriber which way the current flows", async () => {
    await openReadout({ isPremium: true });

    expect(screen.getByLabelText("Current, without tide: 0.4 m/s to E")).toBeOnTheScreen();
  });

  it("opens the Paywall from a locked field", async () => {
    const { user, getPathname } = await openReadout();

    await user.press(getButton("Water: Premium"));

    expect(getPathname()).toBe("/paywall");
  });
});

describe("sources", () => {
  const getPointDate = (server) =>
    server.requests.findLast(({ url }) => url === "/point").params.date;

  it("sends no date while no day is picked", async () => {
    const { server } = await openReadout();

    expect(getPointDate(server)).toBeUndefined();
  });

  it("sends the picked day", async () => {
    const { user, server, chartPage } = await renderApp();
    await user.press(getButton("Date: Fri 8 Jan"));
    await user.press(getButton("Wed 6 Jan"));

    await longPressChart(chartPage);

    expect(getPointDate(server)).toBe("2027-01-06");
  });

  it("shows the cached value without waiting for a link that never answers", async () => {
    const { server, chartPage } = await renderApp();
    await moveChart(chartPage);
    server.connection = "unresponsive";

    await longPressChart(chartPage);

    expect(screen.getByText("12.0 m")).toBeOnTheScreen();
  });

  it("replaces the cached value with the server's", async () => {
    const { server, chartPage } = await renderApp();
    await moveChart(chartPage, { zoom: 2 });
    server.cells.vis = createCell([20]);

    await longPressChart(chartPage);

    expect(screen.getByText("24.0 m")).toBeOnTheScreen();
  });

  it("shows the loading state while an uncached spot is requested", async () => {
    const { server, chartPage } = await renderApp();
    server.connection = "unresponsive";

    await longPressChart(chartPage);

    expect(screen.getByLabelText("Reading the water")).toBeOnTheScreen();
  });

  it("says that an uncached spot is not saved for offline use", async () => {
    const { network, chartPage } = await renderApp();
    await disconnectNetwork(network);

    await longPressChart(chartPage);

    expect(screen.getByText("Not saved for offline use")).toBeOnTheScreen();
  });

  it("repeats a failed request on Try again", async () => {
    const { user, server, chartPage } = await renderApp();
    jest.spyOn(server, "getPoint").mockReturnValueOnce({});
    await longPressChart(chartPage);

    await user.press(getButton("Try again"));
    await advanceTime();

    expect(screen.getByText("12.0 m")).toBeOnTheScreen();
  });
});

describe("actions", () => {
  it("opens the site form with the spot's coordinates", async () => {
    const { user } = await openReadout();

    await user.press(getButton("Save as site"));

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("20°03.75′ S");
  });

  it("closes once the spot is saved as a site", async () => {
    const { user, chartPage } = await openReadout();
    await user.press(getButton("Save as site"));
    await user.paste(screen.getByLabelText("Name"), "Blue Hole");

    await user.press(getButton("Save"));
    await advanceTime();

    expect(chartPage.getLastMessage("setMarkers").markers).toMatchObject({
      selectedPosition: null,
      sites: [{ name: "Blue Hole" }],
    });
  });

  it("leads from the quality flag to the method", async () => {
    const { user, getPathname } = await openReadout();

    await user.press(getButton("Satellite, How visibility is estimated"));

    expect(getPathname()).toBe("/settings/visibility");
  });

  it("shares the unlocked values and a link", async () => {
    const { user, shareText } = await openReadout();

    await user.press(getButton("Share"));

    expect(shareText.mock.lastCall[0].split("\n")).toEqual([
      "20°03.75′ S, 120°03.75′ W",
      "8 Jan 2027",
      "Visibility: 12.0 m",
      "Depth: ≈ 32 m",
      "Open in Photic: photic://?lat=-20.06250&lon=-120.06250",
    ]);
  });

  it("shares the name of a site at the spot as typed", async () => {
    const sites = [createSite(1), createSite(2, { ...OPEN_OCEAN, name: MARKUP_NAME })];
    const { user, shareText } = await openReadout({ sites });

    await user.press(getButton("Share"));

    expect(shareText.mock.lastCall[0].split("\n")[0]).toBe(`</script><b>"Diver's" & co`);
  });

  it("removes the marker on Close", async () => {
    const { user, chartPage } = await openReadout();

    await user.press(getButton("Close"));

    expect(chartPage.getLastMessage("setMarkers").markers.selectedPosition).toBeNull();
  });

  it.each([{ type: "backgroundPress" }, { type: "centerPress", position: OPEN_OCEAN }])(
    "closes on a $type message",
    async (message) => {
      const { chartPage } = await openReadout();

      await sendPageMessage(chartPage, message);

      expect(screen.queryByRole("button", { name: "Save as site" })).not.toBeOnTheScreen();
    },
  );

  it("keeps the selected point above the sheet", async () => {
    const { chartPage } = await openReadout();
    const figure = screen.getByText("12.0 m");
    const frame = { x: 0, y: 0, width: 390, height: 844 };
    const insets = { top: 47, bottom: 34, left: 0, right: 0 };
    fireEvent(figure, "insetsChange", { nativeEvent: { frame, insets } });

    fireEvent(figure, "layout", { nativeEvent: { layout: { height: 400 } } });

    expect(chartPage.getLastMessage("setCamera").target).toMatchObject({
      kind: "reveal",
      position: OPEN_OCEAN,
      bottomInsetPx: 470,
    });
  });
});

describe("shared link", () => {
  it("opens the chart and the readout on its spot", async () => {
    const { chartPage } = await renderApp({ url: "/?lat=-0.5&lon=130.1" });

    expect(getPageCamera(chartPage)).toEqual({ lat: -0.5, lon: 130.1, zoom: 8 });
    expect(screen.getByText("0°30.00′ S, 130°06.00′ E")).toBeOnTheScreen();
  });

  it("reports an invalid position", async () => {
    const { dialogs } = await renderApp({ url: "/?lat=91&lon=130.1" });

    expect(dialogs.showNotice.mock.lastCall[0].title).toBe("This link has no valid position");
  });
});
