import { createFieldResponse } from "@tests/chart-page/support/grids";
import { createTouchDispatcher } from "@tests/e2e/support/touchInput";
import {
  CENTER,
  expect,
  getSettledView,
  NO_MARKERS,
  OPEN_OCEAN,
  test,
  waitForColor,
} from "./chartPageTest";

const HOLD_DURATION_MS = 1000;
const SELECTION_COLOR = "#FF6B4A";

/** Dispatches `[type, ...touchPoints]` events with the page's clock paused, holds, and lifts. */
async function holdTouch(page, ...events) {
  const dispatchTouch = await createTouchDispatcher(page);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(3_600_000);
  for (const event of events) await dispatchTouch(...event);
  await page.clock.fastForward(HOLD_DURATION_MS);
  await dispatchTouch("touchEnd");
  await page.clock.fastForward(HOLD_DURATION_MS);
  await page.clock.resume();
}

function listPressMessages(host) {
  return host.messages.filter(({ type }) => type.endsWith("Press"));
}

test("a long press at longitude 180.1 reports -179.9", async ({ page, host }) => {
  await host.showScene({ camera: { lat: 0, lon: 179.9, zoom: 8 } });

  await holdTouch(page, ["touchStart", { x: CENTER.x + 73, y: CENTER.y }]);

  expect(listPressMessages(host)).toEqual([
    { type: "longPress", position: { lat: expect.closeTo(0), lon: expect.closeTo(-179.9) } },
  ]);
});

test("a long press at the centre is not also a tap", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await holdTouch(page, ["touchStart", CENTER]);

  expect(listPressMessages(host)).toMatchObject([{ type: "longPress" }]);
});

test("a held touch that moves is not a press", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await holdTouch(page, ["touchStart", CENTER], ["touchMove", { x: 190, y: 200 }]);

  expect(listPressMessages(host)).toEqual([]);
});

test("a held touch with a second finger is not a press", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await holdTouch(page, ["touchStart", CENTER], ["touchStart", CENTER, { x: 220, y: 200 }]);

  expect(listPressMessages(host)).toEqual([]);
});

test("a long press in 3D reports the point of the seabed under the finger", async ({
  page,
  host,
}) => {
  const touchPoint = { x: 240, y: 110 };
  host.provideTile = (key) => createFieldResponse(key, ({ lon }) => [2000 + (lon + 40) * 4000]);
  await host.showScene({
    camera: { ...OPEN_OCEAN, zoom: 8.5, pitchDeg: 50 },
    layers: { bathymetry: { maxZoom: 4, isShaded: false } },
  });
  await page.waitForFunction(
    () => window.chartMap.getCenterElevation() < 0 && window.chartMap.loaded(),
  );

  await page.mouse.click(touchPoint.x, touchPoint.y, { button: "right" });
  await expect.poll(() => host.listMessages("longPress")).toHaveLength(1);
  const [{ position }] = host.listMessages("longPress");
  await host.sendMessages({
    type: "setMarkers",
    markers: { ...NO_MARKERS, selectedPosition: position },
  });

  await waitForColor(page, SELECTION_COLOR, touchPoint);
});

test("a tap near the crosshair reports the camera's centre", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await page.touchscreen.tap(CENTER.x + 15, CENTER.y);

  await expect
    .poll(() => listPressMessages(host))
    .toEqual([
      { type: "centerPress", position: { lat: expect.closeTo(28), lon: expect.closeTo(-40) } },
    ]);
});

test("a tap 20 px from a site across 180° reports the site", async ({ page, host }) => {
  const sites = [{ id: "reef", name: "Rainbow Reef", lat: 0, lon: -179.9 }];
  await host.showScene({ camera: { lat: 0, lon: 179.9, zoom: 8 } });
  await host.sendMessages({ type: "setMarkers", markers: { ...NO_MARKERS, sites } });

  await page.touchscreen.tap(CENTER.x + 73, CENTER.y - 20);

  await expect.poll(() => listPressMessages(host)).toEqual([{ type: "sitePress", siteId: "reef" }]);
});

test("dragging two fingers upward tilts the chart", async ({ page, host }) => {
  const dispatchTouch = await createTouchDispatcher(page);
  const dispatchTwoFingers = (type, y) => dispatchTouch(type, { x: 100, y }, { x: 200, y });
  await host.showScene({ camera: OPEN_OCEAN });

  await dispatchTwoFingers("touchStart", 350);
  for (const y of [300, 250, 200, 150, 100]) await dispatchTwoFingers("touchMove", y);
  await dispatchTouch("touchEnd");

  await expect.poll(() => getSettledView(host).camera.pitchDeg).toBe(50);
});
