import {
  COLOR_AT_30_M,
  COLOR_AT_40_M,
  createVisibilityResponse,
  expect,
  OPEN_OCEAN,
  test,
  VISIBILITY,
  waitForColor,
} from "./chartPageTest";

const PING_TIMEOUT_MS = 5000;

test.beforeEach(async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForColor(page, COLOR_AT_30_M);
});

test("reports a failure when the WebGL context is lost", async ({ page, host }) => {
  await page
    .locator("canvas")
    .evaluate((canvas) =>
      canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
    );

  await expect
    .poll(() => host.listMessages("pageFailed"))
    .toMatchObject([{ reason: "the WebGL context was lost" }]);
});

for (const workerIndex of [0, 1]) {
  test(`reports a failure on resume when worker ${workerIndex} has ended`, async ({
    page,
    host,
  }) => {
    const worker = page.workers()[workerIndex];
    await Promise.all([worker.waitForEvent("close"), worker.evaluate("setTimeout(() => close())")]);

    await host.sendMessages({ type: "checkRendering" });

    await expect.poll(() => host.listMessages("pageFailed")).toHaveLength(1);
  });
}

test("reports no failure on resume while the workers run", async ({ page, host }) => {
  await page.clock.install();
  host.provideTile = (key) => createVisibilityResponse(key, 40);

  await host.sendMessages({ type: "checkRendering" });
  await host.setLayers({ overlay: { ...VISIBILITY, date: "2027-01-06" } });
  await waitForColor(page, COLOR_AT_40_M);
  await page.clock.fastForward(PING_TIMEOUT_MS);

  expect(host.listMessages("pageFailed")).toEqual([]);
});
