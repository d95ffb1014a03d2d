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
  const [startPoint, ...movePoints] = range(SWIPE_STEP_COUNT + 1).map((step) => ({
    x: x + width / 2 + (deltaX * step) / SWIPE_STEP_COUNT,
    y: y + height / 2 + (deltaY * step) / SWIPE_STEP_COUNT,
  }));
  // The first moves are sent with the start. On a busy machine, a wait between them is a long press.
  await Promise.all([
    dispatchTouch("touchStart", startPoint),
    ...movePoints.slice(0, 2).map((point) => dispatchTouch("touchMove", point)),
  ]);
  for (const point of movePoints.slice(2)) await dispatchTouch("touchMove", point);
  await dispatchTouch("touchEnd");
}
