import { range } from "es-toolkit";

const SWIPE_STEP_COUNT = 8;

/** Returns `dispatchTouch(type, ...touchPoints)`. Playwright's own touchscreen can only tap. */
export async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
}

/** Drags a finger from the centre of `locator` by the given offsets. */
export async function swipeElement(locator, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  const dispatchTouch = await createTouchDispatcher(locator.page());
  for (const step of range(SWIPE_STEP_COUNT + 1)) {
    const fraction = step / SWIPE_STEP_COUNT;
    await dispatchTouch(step === 0 ? "touchStart" : "touchMove", {
      x: x + width / 2 + deltaX * fraction,
      y: y + height / 2 + deltaY * fraction,
    });
  }
  await dispatchTouch("touchEnd");
}
