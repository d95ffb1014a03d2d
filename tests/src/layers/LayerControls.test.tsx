import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { BackHandler, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DEFAULT_SELECTION } from "@/layers/layerSelection";
import { getPageLayers, sendPageMessage } from "@tests/src/support/chartActions";
import { createLayers } from "@tests/src/support/fakeServer";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { getButton } from "@tests/src/support/screenActions";
import { createTestServices } from "@tests/src/support/testServices";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => undefined) }));

const getLayerRow = (name) => screen.getByRole("radio", { name });

async function renderAndPress(buttonName, options = {}) {
  const app = await renderApp(options);
  await app.user.press(getButton(buttonName));
  return app;
}

describe("Layer Picker", () => {
  it("lists each overlay with its latest date, source and lock", async () => {
    await renderAndPress("Layers");

    expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
      "Visibility, 8 Jan, Test source",
      "Temperature, 8 Jan, Test source, Premium",
      "Chlorophyll, 8 Jan, Test source, Premium",
      "True colour, 8 Jan, Test source, Premium",
      "Currents, 8 Jan, Test source, Premium",
    ]);
  });

  it("marks a layer with no data yet", async () => {
    const services = createTestServices();
    services.server.layers = createLayers(null);

    await renderAndPress("Layers", { services });

    expect(getLayerRow("Visibility, No data yet, Test source")).toBeOnTheScreen();
  });

  it("draws the layer that a subscriber selects", async () => {
    const { user, chartPage } = await renderAndPress("Layers", { isPremium: true });

    await user.press(getLayerRow(/^Currents/));

    expect(getPageLayers(chartPage).overlay).toEqual({
      layerId: "currents",
      date: "2027-01-08",
      maxZoom: 3,
    });
  });

  it("opens the Paywall in place of a locked layer", async () => {
    const { user, chartPage, getPathname } = await renderAndPress("Layers");

    await user.press(getLayerRow(/^Temperature/));

    expect(getPathname()).toBe("/paywall");
    expect(getPageLayers(chartPage).overlay.layerId).toBe("vis");
  });

  it("draws the locked layer after a purchase", async () => {
    const { user, chartPage } = await renderAndPress("Layers");
    await user.press(getLayerRow(/^Temperature/));
    await advanceTime();

    await user.press(getButton(/^Subscribe/));
    await advanceTime();

    expect(getPageLayers(chartPage).overlay.layerId).toBe("sst");
  });

  it("labels the contours as visibility over another layer", async () => {
    const { user, chartPage } = await renderAndPress("Layers", { isPremium: true });

    await user.press(getLayerRow(/^Temperature/));

    expect(getPageLayers(chartPage).contours.levels[0].label).toBe("Vis 3 m");
  });

  it("disables the slider of a locked layer", async () => {
    await renderAndPress("Layers");

    expect(screen.getByLabelText("Temperature opacity")).toBeDisabled();
  });

  it("sends a changed opacity to the chart", async () => {
    const { chartPage } = await renderAndPress("Layers");

    await act(async () =>
      fireEvent(screen.getByLabelText("Visibility opacity"), "valueChange", 35),
    );

    expect(chartPage.getLastMessage("setOpacity")).toMatchObject({
      overlay: 0.35,
      bathymetry: 0.6,
    });
  });

  it("lowers the opacity with a screen reader's swipe", async () => {
    const { chartPage } = await renderAndPress("Layers");

    fireEvent(screen.getByLabelText("Visibility opacity"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
    await advanceTime();

    expect(chartPage.getLastMessage("setOpacity").overlay).toBe(0.8);
  });

  it("turns bathymetry shading off", async () => {
    const { chartPage } = await renderAndPress("Layers");
    const shadingSwitch = screen.getByLabelText("Bathymetry shading");

    await act(async () => fireEvent(shadingSwitch, "valueChange", false));

    expect(getPageLayers(chartPage).bathymetry.isShaded).toBe(false);
  });

  if (Platform.OS === "android") {
    it("closes on the back button", async () => {
      const addBackListener = jest.spyOn(BackHandler, "addEventListener");
      await renderAndPress("Layers");
      const [, handleBackPress] = addBackListener.mock.lastCall;

      await act(async () => handleBackPress());

      expect(screen.queryByRole("heading", { name: "Layers" })).toBeNull();
    });
  }
});

describe("Date Scrubber", () => {
  const DATE_CHIP = "Date: Fri 8 Jan";

  async function dragScrubber(translationsX) {
    const events = [0, ...translationsX].map((translationX) => ({ translationX }));
    await act(async () => fireGestureHandler(getByGestureTestId("date-scrubber"), events));
    await advanceTime();
  }

  it("lets a free user go back 3 days", async () => {
    const { user, chartPage } = await renderAndPress(DATE_CHIP);

    await user.press(getButton("Tue 5 Jan"));

    expect(getPageLayers(chartPage).overlay.date).toBe("2027-01-05");
  });

  it("opens the Paywall from the fourth day back", async () => {
    const { user, getPathname } = await renderAndPress(DATE_CHIP);

    await user.press(getButton("Mon 4 Jan, Premium"));

    expect(getPathname()).toBe("/paywall");
  });

  it("lets a subscriber go back 30 days", async () => {
    const { user } = await renderAndPress(DATE_CHIP, { isPremium: true });

    await user.press(getButton("Wed 9 Dec"));

    expect(getButton("Date: Wed 9 Dec")).toBeOnTheScreen();
  });

  it("disables an unpublished day", async () => {
    const services = createTestServices();
    services.server.layers[0].publishedDates = ["2027-01-06", "2027-01-08"];

    await renderAndPress(DATE_CHIP, { services });

    expect(getButton("Thu 7 Jan, no data")).toBeDisabled();
  });

  it("gives one haptic tick per day of a drag", async () => {
    await renderAndPress(DATE_CHIP);
    selectionAsync.mockClear();

    await dragScrubber([15, 40, 50, 90]);

    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  it("stops a free user's fast drag at the last unlocked day", async () => {
    const { chartPage } = await renderAndPress(DATE_CHIP);

    await dragScrubber([300]);

    expect(getPageLayers(chartPage).overlay.date).toBe("2027-01-05");
  });
});

it("labels the temperature legend with the range that the chart fitted", async () => {
  const records = { layerSelection: { ...DEFAULT_SELECTION, overlayId: "sst" } };
  const { chartPage } = await renderApp({ isPremium: true, records });

  await sendPageMessage(chartPage, {
    type: "temperatureRangeChanged",
    range: { minimum: 24, maximum: 28 },
  });

  expect(screen.getByLabelText("Colour scale: 24, 25, 26, 27, 28 °C")).toBeOnTheScreen();
});
