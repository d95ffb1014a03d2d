import { range } from "es-toolkit";

const SWIPE_STEP_COUNT = 8;

/** Drags a finger from the centre of `locator` by the given offsets. */
export async function swipeElement(locator, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (const step of range(SWIPE_STEP_COUNT + 1)) {
    const fraction = step / SWIPE_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        { x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function importPlotterFile(app) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.getButton("Import GPX file").click();
  await (await fileChooser).setFiles("tests/src/sites/fixtures/plotter.gpx");
}
