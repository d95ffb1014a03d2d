import { act, fireEvent, screen } from "@testing-library/react-native";
import { sendPageMessage } from "@tests/src/support/chartActions";
import { createLayers, LATEST_DATE } from "@tests/src/support/fakeServer";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { readRecord } from "@tests/src/support/storedRecords";
import { createTestServices } from "@tests/src/support/testServices";
import { DIVE_SITES } from "@tests/support/sites";
import { createRegion } from "@tests/support/regions";
import { KEYS_VIEW, MB, overrideResponse, SINAI_VIEW } from "../offlineApp";

const KEYS_REGION = createRegion("Florida Keys", KEYS_VIEW, createLayers());
const OUTDATED_REGIONS = [
  createRegion("Florida Keys", KEYS_VIEW, createLayers("2027-01-06")),
  createRegion("Sinai", SINAI_VIEW, createLayers("2027-01-06")),
];

const getButton = (name) => screen.getByRole("button", { name });

/** `regions` are stored as queued, so they download while the app starts. */
async function renderOffline({ regions = [], sites = [], view = undefined, ...options } = {}) {
  const records = { regions: { regions }, sites: { sites } };
  const app = await renderApp({ url: "/offline", records, ...options });
  if (view) {
    const camera = { lat: 24.85, lon: -80.65, zoom: view.zoom, bearingDeg: 0, pitchDeg: 0 };
    const message = { type: "viewChanged", camera, bounds: view.bounds, isSettled: true };
    await sendPageMessage(app.chartPage, message);
  }
  await advanceTime(3000);

  async function pressButton(name) {
    await act(async () => fireEvent.press(getButton(name)));
    await advanceTime(3000);
  }
  return { ...app, pressButton };
}

function createServicesWithResponse(urlPart, response) {
  const services = createTestServices();
  return { services, restoreServer: overrideResponse(services.server, urlPart, response) };
}

/** Starts with a region of 240 MB: six true-colour tiles of 40 MB. */
function renderWithLargeRegion(options = {}) {
  const jpegBytes = new Uint8Array(40 * MB);
  jpegBytes.set([0xff, 0xd8]);
  jpegBytes.set([0xff, 0xd9], jpegBytes.length - 2);
  const response = {
    status: 200,
    headers: { "content-type": "image/jpeg" },
    data: jpegBytes.buffer,
  };
  const { services } = createServicesWithResponse("/truecolor/", response);
  const layers = [{ layerId: "truecolor", date: LATEST_DATE, maxZoom: 5 }];
  return renderOffline({ services, regions: [{ ...KEYS_REGION, layers }], ...options });
}

async function slideCapTo(capMB) {
  await act(async () =>
    fireEvent(screen.getByLabelText("Storage limit"), "slidingComplete", capMB),
  );
  await advanceTime(1000);
}

it("explains offline use while nothing is saved", async () => {
  await renderOffline();

  expect(screen.getByText("Take the chart to sea")).toBeOnTheScreen();
  expect(screen.getByText("0 of 1,024 MB")).toBeOnTheScreen();
});

describe("Download this view", () => {
  it("shows the estimate before it downloads", async () => {
    await renderOffline({ view: KEYS_VIEW });

    expect(getButton("Download this view · about 1.2 MB")).toBeOnTheScreen();
  });

  it("names the region after a saved site inside it", async () => {
    const { pressButton } = await renderOffline({ view: KEYS_VIEW, sites: DIVE_SITES });

    await pressButton(/^Download this view/);
    await pressButton("Download");

    expect(getButton("Alligator Reef, 8 Jan · 0.1 MB · Ready")).toBeOnTheScreen();
  });

  it("follows a download that starts from the chart", async () => {
    const { pressButton } = await renderOffline({ url: "/", view: KEYS_VIEW });

    await pressButton("Download this view");
    await pressButton("Download");

    expect(screen.getByText("This area now works without a signal.")).toBeOnTheScreen();
  });

  it("refuses a view over 200 MB and offers to zoom in", async () => {
    const { pressButton, chartPage } = await renderOffline({
      view: { bounds: [-80, -40, 80, 40], zoom: 4 },
    });
    await pressButton(/^Download this view/);

    await pressButton("Zoom in");

    expect(chartPage.getLastMessage("setCamera").target.bounds).toEqual([-40, -20, 40, 20]);
  });

  it("refuses a view that does not fit beside the other downloads", async () => {
    const { pressButton } = await renderWithLargeRegion({
      settings: { cacheCapMB: 240 },
      view: SINAI_VIEW,
    });

    await pressButton(/^Download this view/);

    expect(screen.getByText("Not enough room")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
  });
});

describe("a running download", () => {
  function renderStalledDownload() {
    const { services } = createServicesWithResponse("/bathy/", new Promise(() => undefined));
    return renderOffline({ services, regions: OUTDATED_REGIONS });
  }

  it("shows its progress and the queue behind it", async () => {
    await renderStalledDownload();

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 38 });
    expect(getButton("Sinai, Waiting to download")).toBeOnTheScreen();
  });

  it("is removed when it is cancelled", async () => {
    const { pressButton } = await renderStalledDownload();

    await pressButton("Cancel download of Florida Keys");

    expect(screen.queryByText("Florida Keys")).toBeNull();
  });
});

describe("a region", () => {
  it("completes with Retry after it was incomplete", async () => {
    const { services, restoreServer } = createServicesWithResponse("/bathy/7", { status: 500 });
    const { pressButton } = await renderOffline({ services, regions: [KEYS_REGION] });
    expect(screen.getByText("Incomplete · 0.1 MB")).toBeOnTheScreen();
    restoreServer();

    await pressButton("Retry Florida Keys");

    expect(screen.getByText("8 Jan · 0.1 MB · Ready")).toBeOnTheScreen();
  });

  it("is shown as failed when no tile arrives", async () => {
    const { services } = createServicesWithResponse("/tiles/", { status: 404 });

    await renderOffline({ services, regions: [KEYS_REGION] });

    expect(screen.getByText("Download failed")).toBeOnTheScreen();
  });

  it.each([
    ["Update Sinai", 1],
    ["Update all", 2],
  ])("moves to the latest day with %s", async (buttonName, updatedCount) => {
    const { pressButton } = await renderOffline({ regions: OUTDATED_REGIONS });

    await pressButton(buttonName);

    expect(screen.getAllByText("8 Jan · 0.1 MB · Ready")).toHaveLength(updatedCount);
  });

  it("says that its earlier day is still saved after a failed update", async () => {
    const { services } = createServicesWithResponse("/vis/2027-01-08/4", { status: 500 });
    const { pressButton } = await renderOffline({ services, regions: OUTDATED_REGIONS });

    await pressButton("Update Florida Keys");

    expect(screen.getByText("Update failed · 6 Jan is still saved")).toBeOnTheScreen();
  });

  it("is shown on the chart", async () => {
    const { pressButton, chartPage, getPathname } = await renderOffline({ regions: [KEYS_REGION] });

    await pressButton(/^Florida Keys/);
    await pressButton("Show on chart");

    expect(getPathname()).toBe("/");
    expect(chartPage.getLastMessage("setCamera").target.bounds).toEqual([-81, 24.5, -80.3, 25.2]);
  });

  async function typeRegionName(name) {
    const app = await renderOffline({ regions: [KEYS_REGION] });
    await app.pressButton(/^Florida Keys/);
    await app.pressButton("Rename");
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    return app;
  }

  it("is renamed", async () => {
    const { pressButton } = await typeRegionName(" <b>Diver's</b> & {{co}} ");

    await pressButton("Save");

    expect(screen.getByText("<b>Diver's</b> & {{co}}")).toBeOnTheScreen();
  });

  it("cannot be given a blank name", async () => {
    await typeRegionName("  ");

    expect(getButton("Save")).toBeDisabled();
  });

  it.each([
    ["is deleted after confirmation", true, 0],
    ["is kept when its deletion is cancelled", false, 1],
  ])("%s", async (_title, isConfirmed, expectedCount) => {
    const { pressButton, dialogs } = await renderOffline({ regions: [KEYS_REGION] });
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton(/^Florida Keys/);
    await pressButton("Delete");

    expect(screen.queryAllByText("Florida Keys")).toHaveLength(expectedCount);
  });
});

describe("a viewed area", () => {
  it("is listed under the name of a site inside it", async () => {
    await renderOffline({ view: KEYS_VIEW, sites: DIVE_SITES.slice(0, 1) });

    expect(getButton("Around Alligator Reef, Viewed today · 0.1 MB")).toBeOnTheScreen();
  });

  it("is deleted with its files", async () => {
    const { pressButton, tileFiles } = await renderOffline({ view: KEYS_VIEW });

    await pressButton(/^Around \d+° N/);
    await pressButton("Delete");

    expect(tileFiles.files.size).toBe(0);
  });

  it("is cleared without the downloads", async () => {
    const { pressButton, tileFiles } = await renderOffline({
      view: SINAI_VIEW,
      regions: [KEYS_REGION],
    });

    await pressButton("Clear viewed areas");

    expect(tileFiles.files.size).toBe(13);
  });
});

describe("the storage limit", () => {
  it("changes without a question while the downloads fit", async () => {
    const { pressButton, dialogs } = await renderOffline({ regions: [KEYS_REGION] });
    await pressButton("Change storage limit");

    await slideCapTo(200);

    expect(screen.getByText("0.1 of 200 MB")).toBeOnTheScreen();
    expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each([
    ["stays while the slider is dragged", ["slidingStart", "valueChange"], "0 of 1,024 MB"],
    ["follows a screen reader's adjustment", ["valueChange"], "0 of 900 MB"],
  ])("%s", async (_title, eventNames, expectedText) => {
    const { pressButton } = await renderOffline();
    await pressButton("Change storage limit");

    for (const name of eventNames) fireEvent(screen.getByLabelText("Storage limit"), name, 900);
    await advanceTime();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["drops below the downloads after confirmation", true, "partial"],
    ["stays above the downloads when the question is declined", false, "complete"],
  ])("%s", async (_title, isConfirmed, expectedState) => {
    const { pressButton, dialogs } = await renderWithLargeRegion();
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton("Change storage limit");

    await slideCapTo(200);

    expect((await readRecord("regions")).regions[0].state).toBe(expectedState);
  });
});

it("names the cached day in the chart's offline badge after a newer day was published", async () => {
  const { services } = createServicesWithResponse("/vis/2027-01-08", { status: 404 });
  const { network } = await renderOffline({
    url: "/",
    regions: OUTDATED_REGIONS,
    view: SINAI_VIEW,
    services,
  });

  await act(async () => network.setConnected(false));
  await advanceTime(1000);

  expect(screen.getByText("Offline – showing cached data from 6 Jan")).toBeOnTheScreen();
});
