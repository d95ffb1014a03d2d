// Stands in for the app around the built chart page, in browser tests, benchmarks and artwork.
import {
  pageMessageSchema,
  type AppMessage,
  type Camera,
  type ChartLayers,
  type ChartTheme,
  type PageMessage,
  type RequestedTile,
  type TileResponse,
} from "@core/chartMessages";
import type { TileKey } from "@core/tileKey";
import type { Page } from "@playwright/test";
import { EventEmitter, once } from "node:events";
import { readFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { FileSource, PMTiles } from "pmtiles";
import { BASEMAP_PATH, CHART_PAGE_PATH } from "../scripts/assets/assetPaths";

const LIGHT_CHART_THEME: ChartTheme = {
  isDark: false,
  land: "#F1EDE2",
  coastline: "#B9B29F",
  water: "#C9D6DF",
  townLabel: "#566573",
  accent: "#0072B0",
  selection: "#FF6B4A",
};

export const DARK_CHART_THEME: ChartTheme = {
  isDark: true,
  land: "#1B2630",
  coastline: "#46596A",
  water: "#33434F",
  townLabel: "#9DB0BF",
  accent: "#4CC2F1",
  selection: "#FF6B4A",
};

const IDLE_INTERVAL_MS = 500;

const NO_LAYERS: ChartLayers = {
  overlay: null,
  contours: null,
  bathymetry: null,
  motion: "full",
  tileRevision: 0,
};

type TileProvider = (key: TileKey) => TileResponse | Promise<TileResponse>;

export interface ChartScene {
  camera: Partial<Camera>;
  layers?: Partial<ChartLayers>;
  theme?: ChartTheme;
  opacity?: { overlay: number; bathymetry: number };
}

export function createLoadedResponse(zoom: number, bytes: Uint8Array): TileResponse {
  return { status: "loaded", zoom, base64: Buffer.from(bytes).toString("base64") };
}

export class ChartPageHost {
  /** Everything that the page has posted, oldest first. */
  readonly messages: PageMessage[] = [];
  private readonly events = new EventEmitter();

  constructor(
    readonly page: Page,
    public provideTile: TileProvider,
  ) {}

  async loadPage(): Promise<void> {
    const basemap = new PMTiles(
      new FileSource(new File([await readFile(BASEMAP_PATH)], "basemap")),
    );
    const ready = once(this.events, "pageReady");
    await this.page.exposeFunction("postToHost", (json: string) =>
      this.handleMessage(json, basemap),
    );
    await this.page.addInitScript(
      "window.ReactNativeWebView = { postMessage: (json) => postToHost(json) }",
    );
    await this.page.goto(pathToFileURL(CHART_PAGE_PATH).href);
    await ready;
  }

  async sendMessages(...messages: AppMessage[]): Promise<void> {
    await this.page.evaluate(
      (texts) =>
        texts.forEach((data) => window.dispatchEvent(new MessageEvent("message", { data }))),
      messages.map((message) => JSON.stringify(message)),
    );
  }

  setLayers(layers: Partial<ChartLayers>): Promise<void> {
    return this.sendMessages({ type: "setLayer", layers: { ...NO_LAYERS, ...layers } });
  }

  showScene({ camera, layers, theme = LIGHT_CHART_THEME, opacity }: ChartScene): Promise<void> {
    return this.sendMessages(
      { type: "setTheme", theme },
      { type: "setOpacity", overlay: 1, bathymetry: 1, ...opacity },
      { type: "setLayer", layers: { ...NO_LAYERS, ...layers } },
      { type: "setCamera", target: { kind: "camera", camera }, isAnimated: false },
    );
  }

  /** Resolves when every source has loaded and no further data has arrived for a moment. */
  async waitUntilDrawn(): Promise<void> {
    await this.page.evaluate(`(async () => {
      let hasNewData = true;
      const subscription = chartMap.on("sourcedata", () => (hasNewData = true));
      while (hasNewData || !chartMap.areTilesLoaded()) {
        hasNewData = false;
        await new Promise((resolve) => setTimeout(requestAnimationFrame, ${IDLE_INTERVAL_MS}, resolve));
      }
      subscription.unsubscribe();
    })()`);
  }

  /** Lists the messages of one type that the page has posted, oldest first. */
  listMessages<Type extends PageMessage["type"]>(type: Type) {
    return this.messages.filter(
      (message): message is Extract<PageMessage, { type: Type }> => message.type === type,
    );
  }

  private async handleMessage(json: string, basemap: PMTiles): Promise<void> {
    const message = pageMessageSchema.parse(JSON.parse(json));
    this.messages.push(message);
    this.events.emit(message.type);
    if (message.type !== "requestTile") return;

    const response = await this.getTileResponse(message.tile, basemap);
    try {
      await this.sendMessages({ type: "tileResponse", requestId: message.requestId, response });
    } catch (error) {
      if (!this.page.isClosed()) throw error;
    }
  }

  private async getTileResponse(tile: RequestedTile, basemap: PMTiles): Promise<TileResponse> {
    if (tile.layerId !== "basemap") return this.provideTile(tile);

    const entry = await basemap.getZxy(tile.z, tile.x, tile.y);
    return entry ? createLoadedResponse(tile.z, new Uint8Array(entry.data)) : { status: "empty" };
  }
}
