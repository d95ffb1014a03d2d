import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";
import { renderApp } from "@tests/src/support/renderApp";
import { getButton } from "@tests/src/support/screenActions";
import { readRecord } from "@tests/src/support/storedRecords";
import { PREMIUM_ENTITLEMENT } from "@tests/src/support/testServices";

describe("Settings", () => {
  it("uses metric units by default", async () => {
    await renderApp({ url: "/settings" });

    expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
  });

  it("stores the choice of imperial units", async () => {
    const { user } = await renderApp({ url: "/settings" });

    await user.press(screen.getByRole("radio", { name: "Imperial" }));

    expect((await readRecord("settings")).units).toBe("imperial");
  });

  it.each([
    ["Photic Premium, See plans", "/paywall"],
    ["Offline regions, 0 MB", "/offline"],
    ["How visibility is estimated", "/settings/visibility"],
    ["Data sources", "/settings/sources"],
  ])("leads from “%s” to %s", async (rowName, expectedPathname) => {
    const { user, getPathname } = await renderApp({ url: "/settings" });

    await user.press(getButton(rowName));

    expect(getPathname()).toBe(expectedPathname);
  });

  it("shows the expiry date of a restored subscription", async () => {
    const { user, billing } = await renderApp({ url: "/settings" });
    billing.restore.mockResolvedValue(PREMIUM_ENTITLEMENT);

    await user.press(getButton("Restore purchases"));

    expect(getButton(/^Photic Premium, Until \d+ Jan 2028$/)).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    const { user } = await renderApp({ url: "/settings" });

    await user.press(getButton("Restore purchases"));

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it("says when a restore cannot reach the store", async () => {
    const { user, billing } = await renderApp({ url: "/settings" });
    billing.restore.mockRejectedValue(new Error("unreachable"));

    await user.press(getButton("Restore purchases"));

    expect(screen.getByText(/^The store can’t be reached/)).toBeOnTheScreen();
  });

  it("shows the version of the app config", async () => {
    Constants.expoConfig.version = "2.3.4";

    await renderApp({ url: "/settings" });

    expect(screen.getByText("Photic 2.3.4")).toBeOnTheScreen();
  });
});

describe("Data sources", () => {
  it("credits Copernicus in its required wording", async () => {
    await renderApp({ url: "/settings/sources" });

    expect(
      screen.getByText("Generated using E.U. Copernicus Marine Service Information"),
    ).toBeOnTheScreen();
  });

  it("gives a product's DOI in a notice when the phone cannot open it", async () => {
    const { user, dialogs } = await renderApp({ url: "/settings/sources" });
    Linking.openURL.mockRejectedValueOnce(new Error("no browser"));

    await user.press(screen.getByRole("link", { name: "OSTIA temperature" }));

    expect(dialogs.showNotice).toHaveBeenCalledWith({
      title: "The link couldn’t be opened",
      message: "Open https://doi.org/10.48670/moi-00165 in a browser.",
    });
  });
});

describe("How visibility is estimated", () => {
  it.each([
    ["metric", "Half of diver reports fall in 12–24 m"],
    ["imperial", "Half of diver reports fall in 39–79 ft"],
  ])("gives its example in %s units", async (units, expectedText) => {
    await renderApp({ url: "/settings/visibility", settings: { units } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
