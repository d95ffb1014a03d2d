import { act, screen } from "@testing-library/react-native";
import { testRouter } from "expo-router/testing-library";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";

const READOUT_LINK = "photic://?lat=-0.5&lon=130.1";

const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

async function openLink(url) {
  const [, handleLink] = addLinkListener.mock.lastCall;
  await act(() => handleLink({ url }));
  await advanceTime();
}

describe("a link that arrives while the app is running", () => {
  it.each(["/", "/sites"])("opens the readout from %s", async (url) => {
    await renderApp({ url });

    await openLink(READOUT_LINK);

    expect(screen.getByText("0°30.00′ S, 130°06.00′ E")).toBeOnTheScreen();
  });

  it("returns to the chart instead of opening a second one", async () => {
    await renderApp({ url: "/sites" });

    await openLink(READOUT_LINK);

    expect(testRouter.canGoBack()).toBe(false);
  });

  it("opens another screen", async () => {
    const { getPathname } = await renderApp();

    await openLink("photic://sites");

    expect(getPathname()).toBe("/sites");
  });
});
