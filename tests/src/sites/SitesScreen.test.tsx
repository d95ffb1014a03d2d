import { readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { createLayers } from "@tests/src/support/fakeServer";
import { readSavedSites, renderSites } from "@tests/src/support/renderSites";
import {
  disconnectNetwork,
  getButton,
  performAccessibilityAction,
} from "@tests/src/support/screenActions";
import { createHistoryDays } from "@tests/src/support/siteResponses";
import { createSite, createSites, MARKUP_NAME } from "@tests/support/sites";

const REEF = createSite(0, { name: "Reef", visibilitiesM: [12] });
const WALL = createSite(1, { name: "Wall", visibilitiesM: [30.5, null], visQuality: "dilated" });
const ARCH = createSite(2, { name: "Arch", visibilitiesM: [9, ...Array(6).fill(null)] });

const renderList = (options = {}) =>
  renderSites({ url: "/sites", sites: [REEF, WALL, ARCH], ...options });

const listRowNames = () =>
  screen.getAllByText(/^(Reef|Wall|Arch)$/).map((element) => element.props.children);

async function importPlotterFile({ user, documents }, sizeBytes = 1000) {
  const readText = async () => readFileSync("tests/src/sites/fixtures/plotter.gpx", "utf8");
  documents.pickDocument.mockResolvedValue({ sizeBytes, readText });
  await user.press(getButton("Import GPX file"));
}

describe("rows", () => {
  it("explains how to save the first site", async () => {
    await renderList({ sites: [] });

    expect(screen.getByText("Long-press the chart to save your first dive site.")).toBeVisible();
  });

  it("shows each site's latest reading, clearest first", async () => {
    await renderList({ isPremium: true });

    const rows = screen.getAllByRole("button", { name: /^(Reef|Wall|Arch), / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Wall, ≈ 30.5 m, older reading, 25.0 °C · 7 Jan",
      "Reef, 12.0 m, 25.0 °C · 8 Jan",
      "Arch, No data, Cloud for 6 days",
    ]);
  });

  it("hides the temperature from a free user", async () => {
    await renderList();

    expect(getButton("Reef, 12.0 m, 8 Jan")).toBeVisible();
  });

  it("shows markup in a name as typed", async () => {
    await renderList({ sites: [createSite(0, { name: MARKUP_NAME })] });

    expect(screen.getByText(`</script><b>"Diver's" & co`)).toBeVisible();
  });

  it("keeps the readings offline", async () => {
    await disconnectNetwork((await renderList()).network);

    expect(screen.getByText("12.0 m")).toBeVisible();
  });

  it("shows a notice while offline", async () => {
    await disconnectNetwork((await renderList()).network);

    expect(screen.getByText(/^Offline\. /)).toBeVisible();
  });

  it("marks the newest stored reading as older after days without a signal", async () => {
    const { network } = await renderList();
    jest.setSystemTime(new Date("2027-01-12T12:00:00Z"));

    await disconnectNetwork(network);

    expect(getButton("Reef, 12.0 m, older reading, 8 Jan")).toBeVisible();
  });

  it("renders only the first rows of a long list", async () => {
    await renderList({ sites: createSites(200), server: { connection: "unreachable" } });

    expect(screen.getAllByText(/^Site \d+$/)).toHaveLength(10);
  });

  it("loads a newly published day on a pull", async () => {
    const { server } = await renderList({ sites: [REEF] });
    server.layers = createLayers("2027-01-09");
    server.getHistory = () => createHistoryDays([21]);

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText("21.0 m")).toBeVisible();
  });
});

describe("order", () => {
  it("sorts by name", async () => {
    const { user } = await renderList();

    await user.press(screen.getByRole("radio", { name: "Name" }));

    expect(listRowNames()).toEqual(["Arch", "Reef", "Wall"]);
  });

  it("sorts by distance from the user", async () => {
    const { user, location } = await renderList();
    location.requestPermission.mockResolvedValue("granted");
    location.watchPosition.mockImplementation((onPosition) => onPosition({ lat: -19, lon: -120 }));

    await user.press(screen.getByRole("radio", { name: "Nearest" }));

    expect(listRowNames()).toEqual(["Arch", "Wall", "Reef"]);
  });
});

describe("deletion", () => {
  it("deletes a site through the row's accessibility action", async () => {
    await renderList();

    await performAccessibilityAction(getButton(/^Reef, /), "delete");

    expect(listRowNames()).toEqual(["Wall", "Arch"]);
  });

  it("keeps the site when the confirmation is cancelled", async () => {
    const { user, dialogs } = await renderList();
    dialogs.requestConfirmation.mockResolvedValue(false);

    await user.longPress(getButton(/^Reef, /));
    await user.press(getButton("Delete"));

    expect(await readSavedSites()).toHaveLength(3);
  });
});

describe("GPX", () => {
  it("reports what an import added and skipped", async () => {
    await importPlotterFile(await renderList({ sites: [] }));

    expect(screen.getByText("2 sites added")).toBeVisible();
    expect(screen.getByText("Position missing or invalid")).toBeVisible();
  });

  it("names the size limit when the file is too large", async () => {
    const app = await renderList({ sites: [] });

    await importPlotterFile(app, 25_000_000);

    expect(app.dialogs.showNotice).toHaveBeenCalledWith({
      title: "Nothing was imported",
      message: "This file is over 20 MB. Export only the waypoints and try again.",
    });
  });

  it("reports an import that could not be written", async () => {
    const app = await renderList({ sites: [] });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

    await importPlotterFile(app);

    expect(app.dialogs.showNotice.mock.lastCall[0].title).toBe("Nothing was imported");
  });

  it("shares the sites as a GPX file", async () => {
    const { user, documents } = await renderList();

    await user.press(getButton("Import and export"));
    await user.press(getButton(/^Export as GPX/));

    expect(documents.shareDocument).toHaveBeenCalledWith({
      fileName: "photic-sites-2027-01-09.gpx",
      mimeType: "application/gpx+xml",
      text: expect.stringContaining("<name>Reef</name>"),
    });
  });
});

it("opens the Paywall when a free user asks to compare", async () => {
  const { user, getPathname } = await renderList();

  await user.press(getButton("Compare sites"));

  expect(getPathname()).toBe("/paywall");
});
