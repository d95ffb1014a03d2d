import { createStores } from "@/services/stores";
import { createAppSignal } from "./appLifetime";
import { createViewMessage } from "./fakeChartPage";
import { createTestServices } from "./testServices";

export const CAMERA = { lat: -20, lon: -120, zoom: 9, bearingDeg: 30, pitchDeg: 50 };

/** Starts the real stores without rendering. A second call with the same `services` is a restart. */
export async function startChart(services = createTestServices(), { isPageReady = true } = {}) {
  const stores = await createStores(services, createAppSignal());
  const postedMessages = [];
  stores.chartPage.attachHost({ postMessage: (json) => postedMessages.push(JSON.parse(json)) });

  async function sendMessages(...messages) {
    for (const message of messages) stores.chartBridge.handlePageMessage(JSON.stringify(message));
    await jest.advanceTimersByTimeAsync(0);
  }

  const settleView = (camera = CAMERA) => sendMessages(createViewMessage(camera));

  const listMessages = (type) => postedMessages.filter((message) => message.type === type);
  const getPageCamera = () => listMessages("setCamera").at(-1).target.camera;

  if (isPageReady) await sendMessages({ type: "pageReady" });
  return { ...stores, sendMessages, settleView, listMessages, getPageCamera };
}
