import { screen } from "@testing-library/react-native";
import { getPageCamera } from "@tests/src/support/chartActions";
import { readSavedSites, renderSites } from "@tests/src/support/renderSites";
import {
  disconnectNetwork,
  getButton,
  performAccessibilityAction,
} from "@tests/src/support/screenActions";
import { createHistoryDays } from "@tests/src/support/siteResponses";
import { createSite } from "@tests/support/sites";

const SITE = createSite(0, {
  lat: 24.84,
  lon: -80.552,
  visibilitiesM: [10, null, 15, 26],
  monthlyVisM: [14, 15.5, 18, 22, 27, 28, 28, 27, 22, 18, 15, 14],
});

const renderDetail = (options = {}) =>
  renderSites({ url: `/sites/${SITE.id}`, sites: [SITE], isPremium: true, ...options });

describe("trend", () => {
  it("shows the latest visibility with its date", async () => {
    await renderDetail();

    expect(screen.getByText("Visibility, 8 Jan")).toBeVisible();
    expect(screen.getByText("26.0 m")).toBeVisible();
  });

  it("averages the observed days in the user's units", async () => {
    await renderDetail({ settings: { units: "imperial" } });

    expect(screen.getByText("56 ft")).toBeVisible();
  });

  it("shows the values of a selected day", async () => {
    await renderDetail();

    await performAccessibilityAction(screen.getByLabelText("30-day trend"), "decrement");

    expect(screen.getByText("Visibility, 7 Jan")).toBeVisible();
    expect(screen.getByText("15.0 m")).toBeVisible();
  });

  it("locks the temperature for a free user", async () => {
    await renderDetail({ isPremium: false });

    expect(getButton("Water temperature, Premium")).toBeVisible();
    expect(screen.queryByText("25.0 °C")).toBeNull();
  });

  it("says where a stored history ends when offline", async () => {
    await disconnectNetwork((await renderDetail()).network);

    expect(screen.getByText("Offline. This history ends on 8 Jan.")).toBeVisible();
  });

  it("shows a placeholder while the server has not answered", async () => {
    await renderDetail({ server: { connection: "unresponsive" } });

    expect(screen.getByRole("progressbar", { name: "Loading the history" })).toBeVisible();
  });

  it("loads a failed history on a retry", async () => {
    const { user, server } = await renderDetail({ server: { getHistory: () => "<html>" } });
    server.getHistory = () => createHistoryDays([10, 21]);

    await user.press(getButton("Try again"));

    expect(screen.getByText("21.0 m")).toBeVisible();
  });
});

describe("seasons", () => {
  it("names the clearest months", async () => {
    await renderDetail({ isPremium: false });

    expect(screen.getByText("Clearest May–Aug")).toBeVisible();
  });

  it("shows the value of a selected month", async () => {
    await renderDetail();
    const graph = screen.getByLabelText("Typical visibility by month");

    await performAccessibilityAction(graph, "increment");

    expect(graph).toHaveAccessibilityValue({ text: "Typical in February, 15.5 m" });
  });
});

it.each([
  ["No readings in 30 days", { sites: [createSite(0)] }],
  ["There is no monthly record for this spot yet.", { sites: [createSite(0)] }],
  ["No history on this phone", { server: { connection: "unreachable" } }],
  ["Site not found", { sites: [] }],
])("explains missing data with %j", async (message, options) => {
  await renderDetail(options);

  expect(screen.getByText(message)).toBeVisible();
});

it("centres the chart on the site", async () => {
  const { user, chartPage } = await renderDetail();

  await user.press(getButton("Centre on chart"));

  expect(getPageCamera(chartPage)).toMatchObject({ lat: 24.84, lon: -80.552 });
});

it("deletes the site after confirmation", async () => {
  const { user } = await renderDetail();

  await user.press(getButton("Delete"));

  expect(await readSavedSites()).toEqual([]);
});
