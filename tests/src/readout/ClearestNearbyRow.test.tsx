import { screen } from "@testing-library/react-native";
import { formatTilePath } from "@core/tileKey";
import { locateCell } from "@core/valueGrid";
import { longPressChart, moveChart } from "@tests/src/support/chartActions";
import { LATEST_DATE } from "@tests/src/support/fakeServer";
import { renderApp } from "@tests/src/support/renderApp";
import { disconnectNetwork, getButton } from "@tests/src/support/screenActions";
import { compressTile, createUniformTile, setCell } from "@tests/support/valueTiles";

const CLEAR_WATER = { lat: -20.0625, lon: -119.9375 };

/** Serves 30 m of visibility in the cell at `position`, and 12 m elsewhere. */
async function renderWithClearCell(position) {
  const app = await renderApp();
  const { tile, cellIndex } = locateCell(position, 4);
  const values = createUniformTile("vis", app.server.cells.vis);
  setCell("vis", values, cellIndex, { values: [25] });
  const clearTilePath = formatTilePath({ ...tile, layerId: "vis", date: LATEST_DATE });
  const { getTileBytes } = app.server;
  app.server.getTileBytes = (path) =>
    path === clearTilePath ? compressTile(values) : getTileBytes(path);
  return app;
}

it("names the clearest cell from cached tiles while offline", async () => {
  const { chartPage, network } = await renderWithClearCell(CLEAR_WATER);
  await moveChart(chartPage);
  await disconnectNetwork(network);

  await longPressChart(chartPage);

  expect(getButton("Clearest nearby: 30.0 m, 13 km east")).toBeOnTheScreen();
});

it("moves the readout to the clearest cell", async () => {
  const { user, chartPage } = await renderWithClearCell(CLEAR_WATER);
  await longPressChart(chartPage);

  await user.press(getButton(/^Clearest nearby/));

  expect(screen.getByText("20°03.75′ S, 119°56.25′ W")).toBeOnTheScreen();
});

it.each([
  ["False Bay, on the same side", { lat: -34.23, lon: 18.6 }, 1],
  ["the Atlantic, across the Cape Peninsula", { lat: -34.23, lon: 18.35 }, 0],
])(
  "from %s at %j, offers clear water in False Bay %i times",
  async (_description, origin, expectedCount) => {
    const { chartPage } = await renderWithClearCell({ lat: -34.23, lon: 18.52 });

    await longPressChart(chartPage, origin);

    expect(screen.queryAllByText("Clearest nearby: 30.0 m")).toHaveLength(expectedCount);
  },
);
