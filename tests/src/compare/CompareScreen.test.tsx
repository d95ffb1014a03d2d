import { screen } from "@testing-library/react-native";
import { renderSites } from "@tests/src/support/renderSites";
import { getButton, performAccessibilityAction } from "@tests/src/support/screenActions";
import { createSite, createSites } from "@tests/support/sites";

const RAJA_AMPAT = createSite(0, {
  name: "Raja Ampat",
  visibilitiesM: [10, null, 20],
  monthlyVisM: [30, 30, 22, 20, 19, 18, 18, 18, 20, 22, 23, 30],
});
const RED_SEA = createSite(1, {
  name: "Red Sea",
  visibilitiesM: [30, 31, 35],
  monthlyVisM: [24, 24, 24, 28, 30, 36, 36, 36, 30, 28, 28, 24],
});
const CLOUDY_BAY = createSite(2, { name: "Cloudy Bay" });

const renderCompare = (options = {}) =>
  renderSites({
    url: "/compare",
    sites: [RAJA_AMPAT, RED_SEA, CLOUDY_BAY],
    isPremium: true,
    ...options,
  });

const listTableRows = () => screen.getAllByRole("row").map((row) => row.props["aria-label"]);

async function toggleSites(user, names) {
  for (const name of names) await user.press(screen.getByRole("checkbox", { name }));
}

it("draws a line for each site that has readings", async () => {
  await renderCompare();

  expect(screen.getAllByTestId("graph-line")).toHaveLength(2);
});

it("lists each site's averages with the number of days behind them", async () => {
  await renderCompare();

  expect(listTableRows()).toEqual([
    "Raja Ampat; Vis, m 15.0; °C 25.0; Days 2",
    "Red Sea; Vis, m 32.0; °C 25.0; Days 3",
    "Cloudy Bay; No readings; Vis, m No data; °C No data; Days 0",
  ]);
});

it("lists the values of a selected day", async () => {
  await renderCompare();
  const graph = screen.getByLabelText("30-day visibility of each site");

  await performAccessibilityAction(graph, "decrement");

  expect(listTableRows()[1]).toBe("Red Sea; Vis, m 31.0; °C 25.0");
});

it("compares the typical visibility of June", async () => {
  const { user } = await renderCompare({ sites: [RAJA_AMPAT, RED_SEA] });

  await user.press(screen.getByRole("radio", { name: "Seasons" }));
  await user.press(screen.getByRole("radio", { name: "June" }));

  expect(listTableRows()).toEqual([
    "Raja Ampat; Clearest Dec–Feb; Vis, m 18.0; Year 22.5",
    "Red Sea; Clearest Jun–Aug; Vis, m 36.0; Year 29.0",
  ]);
});

it("says when two sites share one cell", async () => {
  const sites = [createSite(0, { lat: 24.84 }), createSite(1, { lat: 24.85 })];

  await renderCompare({ sites });

  expect(screen.getByText(/^Site 0 and Site 1 share one 4 km satellite cell/)).toBeVisible();
});

it("removes a site that the user unticks", async () => {
  const { user } = await renderCompare();

  await user.press(getButton("Choose sites"));
  await toggleSites(user, ["Cloudy Bay"]);
  await user.press(getButton("Compare 2 sites"));

  expect(listTableRows()).toHaveLength(2);
});

it("needs two sites to be chosen from a longer list", async () => {
  const { user } = await renderCompare({ sites: createSites(5) });

  await toggleSites(user, ["Site 0"]);

  expect(getButton("Compare")).toBeDisabled();
});

it("disables a fifth site", async () => {
  const { user } = await renderCompare({ sites: createSites(5) });

  await toggleSites(user, ["Site 0", "Site 1", "Site 2", "Site 3"]);

  expect(screen.getByRole("checkbox", { name: "Site 4" })).toBeDisabled();
});

it("asks for a second site when one is saved", async () => {
  await renderCompare({ sites: [RED_SEA] });

  expect(screen.getByText("Two sites make a comparison")).toBeVisible();
});

it("is locked for a free user who follows a link", async () => {
  await renderCompare({ isPremium: false });

  expect(screen.getByText("Compare is part of Premium")).toBeVisible();
});
