import { screen } from "@testing-library/react-native";
import { getButton } from "@tests/src/support/screenActions";
import { KEYS_VIEW, SINAI_VIEW } from "@tests/src/support/tileFixtures";
import { DIVE_SITES } from "@tests/support/sites";
import { renderOffline, renderWithLargeRegion } from "./renderOffline";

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
