import { createStores } from "@/services/stores";
import { createTestServices, TEST_TIME } from "@tests/src/support/testServices";

export const CAMERA = { lat: -20, lon: -120, zoom: 9, bearingDeg: 30, pitchDeg: 50 };

let controller;

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));
afterEach(() => controller?.abort());

/** Starts the real stores without rendering. A second call with the same `services` is a restart. */
export async function startChart(services = createTestServices(), { isPageReady = true } = {}) {
  controller?.abort();
  controller = new AbortController();
  const stores = await createStores(services, controller.signal);
  const postedMessages = [];
  stores.chartPage.attachHost({ postMessage: (json) => postedMessages.push(JSON.parse(json)) });

  async function sendMessages(...messages) {
    for (const message of messages) stores.chartBridge.handlePageMessage(JSON.stringify(message));
    await jest.advanceTimersByTimeAsync(0);
  }

  async function settleView(camera = CAMERA) {
    const bounds = [camera.lon - 0.5, camera.lat - 0.5, camera.lon + 0.5, camera.lat + 0.5];
    await sendMessages({ type: "viewChanged", camera, bounds, isSettled: true });
  }

  const listMessages = (type) => postedMessages.filter((message) => message.type === type);
  const getPageCamera = () => listMessages("setCamera").at(-1).target.camera;

  if (isPageReady) await sendMessages({ type: "pageReady" });
  return { ...stores, sendMessages, settleView, listMessages, getPageCamera };
}
