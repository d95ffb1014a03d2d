import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, Platform } from "react-native";
import { advanceTime } from "@tests/src/support/renderApp";
import { readSavedSites, renderSites } from "@tests/src/support/renderSites";
import { getButton } from "@tests/src/support/screenActions";
import { createSite, createSites } from "@tests/support/sites";

const SITE = createSite(0, { name: "Blue Corner", lat: 7.32542, lon: 134.22131 });

const renderEditor = () =>
  renderSites({ url: `/sites/${SITE.id}/edit`, sites: [SITE, createSite(1, { name: "Wall" })] });

/** Replaces the field's text in one change, as a paste does, and runs the validation. */
async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function pressBack() {
  await act(async () => router.back());
  await advanceTime();
}

describe("a new site", () => {
  it("keeps the exact position of the readout", async () => {
    const { user } = await renderSites({ url: "/sites/new?lat=-0.556789&lon=130.690123" });

    await fillField("Name", "Cape Kri");
    await user.press(getButton("Save"));

    expect(await readSavedSites()).toMatchObject([{ lat: -0.556789, lon: 130.690123 }]);
  });

  it("is saved with typed coordinates", async () => {
    const { user } = await renderSites({ url: "/sites/new" });

    await fillField("Name", "Cape Kri");
    await fillField("Latitude", "-0,5");
    await fillField("Longitude", "130 45 E");
    await user.press(getButton("Save"));

    expect(await readSavedSites()).toMatchObject([{ name: "Cape Kri", lat: -0.5, lon: 130.75 }]);
  });

  it("fills both fields from a pasted position", async () => {
    await renderSites({ url: "/sites/new" });

    await fillField("Longitude", "24.84, -80.552");

    expect(screen.getByText("Reads as 24°50.40′ N, 80°33.12′ W")).toBeVisible();
  });

  it("splits a typed position only after its last digit", async () => {
    const { user } = await renderSites({ url: "/sites/new" });

    await user.type(screen.getByLabelText("Latitude"), "1.5 2.55");
    await advanceTime();

    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("2.55");
  });

  it("is refused when the list has 200 sites", async () => {
    const server = { connection: "unreachable" };
    await renderSites({ url: "/sites/new", sites: createSites(200), server });

    expect(screen.getByText("Photic holds 200 sites. Delete one to make room.")).toBeVisible();
  });
});

describe("an edited site", () => {
  it("keeps its coordinates when it is renamed", async () => {
    const { user } = await renderEditor();

    await fillField("Name", "Blue Holes");
    await user.press(getButton("Save"));

    const [savedSite] = await readSavedSites();
    expect(savedSite).toMatchObject({ name: "Blue Holes", lat: 7.32542, lon: 134.22131 });
  });

  it.each([
    ["Name required", "Name", " "],
    ["You already have a site with this name", "Name", "wall"],
    ["Minutes must be under 60", "Latitude", "24 61 N"],
    ["Longitude must be between −180 and 180", "Longitude", "181"],
    ["Keep the notes to 500 characters", "Notes", "a".repeat(501)],
  ])("disables Save with the error %j", async (message, label, text) => {
    await renderEditor();

    await fillField(label, text);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(getButton("Save")).toBeDisabled();
  });

  it("announces an error to a screen reader", async () => {
    await renderEditor();

    await fillField("Latitude", "24 61 N");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Minutes must be under 60",
    );
  });

  it("has a coordinate keyboard with a minus and letters", async () => {
    await renderEditor();

    expect(screen.getByLabelText("Latitude")).toHaveProp(
      "keyboardType",
      { ios: "numbers-and-punctuation", android: "visible-password" }[Platform.OS],
    );
  });

  async function saveWithFullDisk() {
    const app = await renderEditor();
    await fillField("Name", "Blue Holes");
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
    await app.user.press(getButton("Save"));
    return app;
  }

  it("reports a failed write", async () => {
    const { dialogs } = await saveWithFullDisk();

    expect(dialogs.showNotice.mock.lastCall[0].title).toBe("The site wasn’t saved");
  });

  it("keeps the typed text when the write fails", async () => {
    await saveWithFullDisk();

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue Holes");
  });

  it("closes without a question after a save", async () => {
    const { user, dialogs, getPathname } = await renderEditor();
    await fillField("Notes", "Hook in");

    await user.press(getButton("Save"));

    expect(getPathname()).toBe("/");
    expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each([
    ["stays open when the user keeps editing", false, `/sites/${SITE.id}/edit`],
    ["closes when the user discards the changes", true, "/"],
  ])("%s", async (_description, isConfirmed, expectedPathname) => {
    const { dialogs, getPathname } = await renderEditor();
    dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await fillField("Notes", "Hook in");

    await pressBack();

    expect(getPathname()).toBe(expectedPathname);
  });
});
