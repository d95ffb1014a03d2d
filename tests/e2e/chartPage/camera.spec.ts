import { expect, getSettledView, OPEN_OCEAN, test, VISIBILITY } from "./chartPageTest";

function revealPosition(host, position) {
  const target = { kind: "reveal", position, topInsetPx: 40, bottomInsetPx: 200 };
  return host.sendMessages({ type: "setCamera", target, isAnimated: false });
}

function projectPosition(page, { lat, lon }) {
  return page.evaluate(
    (coordinates) => ({ ...window.chartMap.project(coordinates).round() }),
    [lon, lat],
  );
}

test("requests and reports nothing before the first camera", async ({ page, host }) => {
  await host.setLayers({ overlay: VISIBILITY });

  await page.setViewportSize({ width: 320, height: 400 });
  await expect(page.locator("canvas")).toHaveCSS("width", "320px");

  expect(host.messages).toEqual([{ type: "pageReady" }]);
});

test("shows a box across 180° the short way round", async ({ host }) => {
  await host.sendMessages({
    type: "setCamera",
    target: { kind: "bounds", bounds: [176, -19, -178, -16] },
    isAnimated: false,
  });

  await expect.poll(() => getSettledView(host)?.camera.lon).toBeCloseTo(179);
});

test("keeps the camera properties that a target omits", async ({ host }) => {
  await host.showScene({ camera: { ...OPEN_OCEAN, bearingDeg: 30 } });

  await host.sendMessages({
    type: "setCamera",
    target: { kind: "camera", camera: { pitchDeg: 50 } },
    isAnimated: true,
  });

  await expect
    .poll(() => getSettledView(host)?.camera)
    .toEqual({
      lat: expect.closeTo(28),
      lon: expect.closeTo(-40),
      zoom: expect.closeTo(7),
      bearingDeg: expect.closeTo(30),
      pitchDeg: expect.closeTo(50),
    });
});

test("centres a hidden position between the insets", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await revealPosition(host, { lat: 27, lon: -39 });

  expect(await projectPosition(page, { lat: 27, lon: -39 })).toEqual({ x: 150, y: 120 });
});

test("reports the position under the crosshair after a reveal", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await revealPosition(host, { lat: 27, lon: -39 });

  await expect
    .poll(() => projectPosition(page, getSettledView(host).camera))
    .toEqual({ x: 150, y: 200 });
});

test("does not pan to a position that is already between the insets", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN });

  await revealPosition(host, { lat: 28.5, lon: -39.5 });

  expect(await projectPosition(page, OPEN_OCEAN)).toEqual({ x: 150, y: 200 });
});
