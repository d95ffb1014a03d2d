import { expect } from "@playwright/test";
import { DEFAULT_SETTINGS } from "@/settings/settingsStore";
import { createTouchDispatcher } from "./touchInput";

const STORAGE_KEY_PREFIX = "photic-sample:";

export const FLORIDA_KEYS = { lat: 24.7, lon: -80.6, zoom: 6 };

export const SUBSCRIBE_LABEL = "Subscribe for $39.99 a year";

const YEARLY_SUBSCRIPTION = { productId: "premium.yearly", expiresAt: "2099-01-09T12:00:00.000Z" };

/** Runs in the page. A reload keeps what the app has stored since. */
function seedLocalStorage(entries) {
  if (window !== window.top || localStorage.length > 0) return;
  for (const [key, value] of entries) localStorage.setItem(key, value);
}

/** Drives the real app in the browser preview. */
export class PreviewApp {
  constructor(page) {
    this.page = page;
  }

  /** `lastCenter: null` is a fresh install. `records` maps further record names to values. */
  async open({ url = "/", isPremium = false, sites = [], records = {}, ...settings } = {}) {
    const allRecords = {
      settings: { ...DEFAULT_SETTINGS, lastCenter: FLORIDA_KEYS, ...settings },
      fakeBilling: { outcome: "succeed", subscription: isPremium ? YEARLY_SUBSCRIPTION : null },
      sites: { sites },
      ...records,
    };
    await this.page.addInitScript(seedLocalStorage, [
      ["previewServerUrl", process.env.E2E_API_URL],
      ["previewHidesDevPanel", "true"],
      ...Object.entries(allRecords).map(([name, value]) => [
        STORAGE_KEY_PREFIX + name,
        JSON.stringify({ version: 1, value }),
      ]),
    ]);
    await this.page.goto(process.env.E2E_PREVIEW_URL + url);
  }

  /** The preview's own files must still load, so only the requests to the API fail. */
  blockApiRequests() {
    return this.page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Screens lower in the stack stay in the DOM, hidden. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Runs `pageFunction` in the chart page, where `chartMap` is the MapLibre map. */
  async evaluateInChart(pageFunction, argument = undefined) {
    const iframe = await this.page.locator("iframe").elementHandle();
    return (await iframe.contentFrame()).evaluate(pageFunction, argument);
  }

  /** Waits until the chart has drawn every tile of an overlay. */
  async waitForChart() {
    const isChartDrawn = () =>
      Boolean(
        globalThis.chartMap?.getSource("overlay") && chartMap.loaded() && !chartMap.isMoving(),
      );
    await expect(async () => expect(await this.evaluateInChart(isChartDrawn)).toBe(true)).toPass();
  }

  moveChart({ lat, lon, zoom }) {
    const camera = { center: [lon, lat], zoom };
    return this.evaluateInChart((options) => void chartMap.jumpTo(options), camera);
  }

  countChartFeatures(layerId) {
    return this.evaluateInChart(
      (id) => (chartMap.getLayer(id) ? chartMap.queryRenderedFeatures({ layers: [id] }).length : 0),
      layerId,
    );
  }

  /** Holds a finger on `position` until the Point Readout opens. */
  async longPressChart({ lat, lon }) {
    const { x, y } = await this.evaluateInChart((lngLat) => chartMap.project(lngLat), [lon, lat]);
    const dispatchTouch = await createTouchDispatcher(this.page);
    await dispatchTouch("touchStart", { x, y });
    await this.getButton("Close").waitFor();
    await dispatchTouch("touchCancel");
  }
}
