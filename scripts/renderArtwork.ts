// Usage: npm run artwork -- SERVER_URL, with the API address of `npm run dev`. Renders the layer
// thumbnails and the paywall picture with the chart page. The pictures are committed.
import { layerListSchema } from "@core/apiSchemas";
import type { ChartLayers, TileResponse } from "@core/chartMessages";
import { LAYER_IDS, type LayerId } from "@core/layers";
import { formatTilePath, type TileKey } from "@core/tileKey";
import {
  ChartPageHost,
  createLoadedResponse,
  DARK_CHART_THEME,
  type ChartScene,
} from "@dev/chartPageHost";
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "@tests/support/chromium";
import { keyBy } from "es-toolkit";
import { join } from "node:path";
import sharp from "sharp";
import { PROJECT_DIRECTORY } from "./assets/assetPaths";

const THUMBNAIL_PAGE = { viewport: { width: 112, height: 112 }, deviceScaleFactor: 1.5 };
const HERO_PAGE = { viewport: { width: 585, height: 400 }, deviceScaleFactor: 2 };

const THUMBNAIL_CAMERAS: Record<LayerId, ChartScene["camera"]> = {
  vis: { lat: 25.4, lon: -81, zoom: 3.9 },
  sst: { lat: 36.5, lon: -72.5, zoom: 2.6 },
  chl: { lat: 27.5, lon: -87.5, zoom: 2.8 },
  truecolor: { lat: 26, lon: 53, zoom: 3.1 },
  currents: { lat: 30.5, lon: -77.5, zoom: 3.4 },
  bathy: { lat: 24, lon: -76.5, zoom: 3.5 },
};
const HERO_CAMERA = { lat: 38, lon: -67.5, zoom: 4.2 };

const serverUrl = process.argv[2];
if (!URL.canParse(serverUrl)) {
  console.error(`SERVER_URL must be a URL, received ${serverUrl}`);
  process.exit(1);
}

const layersResponse = await fetch(new URL("/layers", serverUrl));
const layersById = keyBy(layerListSchema.parse(await layersResponse.json()), ({ id }) => id);
const browser = await chromium.launch(getChromiumLaunchOptions());

async function provideTile(key: TileKey): Promise<TileResponse> {
  const response = await fetch(new URL(`/tiles/${formatTilePath(key)}`, serverUrl));
  if (!response.ok) throw new Error(`${response.url} returned HTTP ${response.status}`);
  if (response.status === 204) return { status: "empty" };
  return createLoadedResponse(key.z, new Uint8Array(await response.arrayBuffer()));
}

function getLayers(layerId: LayerId): Partial<ChartLayers> {
  const { latestDate, maxZoom } = layersById[layerId];
  return {
    overlay: layerId === "bathy" ? null : { layerId, date: latestDate, maxZoom },
    bathymetry: { maxZoom: layersById.bathy.maxZoom, isShaded: true },
  };
}

async function renderPicture(assetPath: string, pageOptions: typeof HERO_PAGE, scene: ChartScene) {
  const page = await browser.newPage(pageOptions);
  const host = new ChartPageHost(page, provideTile);
  await host.loadPage();
  await host.showScene(scene);
  await host.waitUntilDrawn();
  // MapLibre logs a tile that fails to render and counts it as loaded.
  const error = (await page.consoleMessages()).find((message) => message.type() === "error");
  if (error) throw new Error(`rendering ${assetPath} failed: ${error.text()}`);

  // Town names would be cut off in a thumbnail and compete with the paywall's title.
  await page.evaluate("chartMap.removeLayer('town-labels').once('render').then(() => {})");
  await sharp(await page.screenshot())
    .jpeg({ quality: 88, chromaSubsampling: "4:4:4", mozjpeg: true })
    .toFile(join(PROJECT_DIRECTORY, "assets", assetPath));
  await page.close();
  console.log(`Rendered ${assetPath}`);
}

try {
  for (const layerId of LAYER_IDS) {
    await renderPicture(`thumbnails/${layerId}.jpg`, THUMBNAIL_PAGE, {
      camera: THUMBNAIL_CAMERAS[layerId],
      layers: getLayers(layerId),
      opacity: { overlay: 1, bathymetry: layerId === "bathy" ? 0.85 : 0 },
    });
  }
  await renderPicture("paywall-hero.jpg", HERO_PAGE, {
    camera: HERO_CAMERA,
    layers: getLayers("sst"),
    theme: DARK_CHART_THEME,
    opacity: { overlay: 1, bathymetry: 0.3 },
  });
} finally {
  await browser.close();
}
