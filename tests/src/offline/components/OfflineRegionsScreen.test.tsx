import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "@tests/src/support/renderApp";
import { disconnectNetwork, getButton } from "@tests/src/support/screenActions";
import { readRecord } from "@tests/src/support/storedRecords";
import { KEYS_VIEW, SINAI_VIEW } from "@tests/src/support/tileFixtures";
import { DIVE_SITES } from "@tests/support/sites";
import {
  createServicesWithResponse,
  KEYS_REGION,
  OUTDATED_REGIONS,
  renderOffline,
  renderWithLargeRegion,
  slideCapTo,
} from "./renderOffline";

it("explains offline use while nothing is saved", async () => {
  await renderOffline();

  expect(screen.getByText("Take the chart to sea")).toBeOnTheScreen();
});

it("shows the default storage limit", async () => {
  await renderOffline();

  expect(screen.getByText("0 of 1,024 MB")).toBeOnTheScreen();
});

describe("a running download", () => {
  function renderStalledDownload() {
    const { services } = createServicesWithResponse("/bathy/", new Promise(() => undefined));
    const regions = OUTDATED_REGIONS.map((region) => ({ ...region, isNew: true }));
    return renderOffline({ services, regions });
  }

  it("shows its progress", async () => {
    await renderStalledDownload();

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 38 });
  });

  it("shows the next region as waiting", async () => {
    await renderStalledDownload();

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
  ])("%s", async (_description, isConfirmed, expectedCount) => {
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
  ])("%s", async (_description, eventNames, expectedText) => {
    const { pressButton } = await renderOffline();
    await pressButton("Change storage limit");

    for (const name of eventNames) fireEvent(screen.getByLabelText("Storage limit"), name, 900);
    await advanceTime();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["drops below the downloads after confirmation", true, "partial"],
    ["stays above the downloads when the question is declined", false, "complete"],
  ])("%s", async (_description, isConfirmed, expectedState) => {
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

  await disconnectNetwork(network);
  await advanceTime(1000);

  expect(screen.getByText("Offline – showing cached data from 6 Jan")).toBeOnTheScreen();
});
