// Usage: npm run artwork. Renders the layer thumbnails and the paywall picture with the chart page,
// on the sample ocean in a temporary database. The pictures are committed.
import type { ChartLayers, TileResponse } from "@core/chartMessages";
import { LAYER_IDS, type LayerId } from "@core/layers";
import { formatTilePath, type TileKey } from "@core/tileKey";
import {
  ChartPageHost,
  createLoadedResponse,
  DARK_CHART_THEME,
  type ChartScene,
} from "@dev/chartPageHost";
import { createTemporaryDatabase } from "@dev/database";
import { createDevServer } from "@dev/devServer";
import { publishSampleData } from "@dev/sampleData";
import { createSampleSources } from "@dev/sources/sampleSources";
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "@tests/support/chromium";
import { join } from "node:path";
import sharp from "sharp";
import { PROJECT_DIRECTORY } from "./assets/assetPaths";

const SAMPLE_DATE = "2026-03-12";
const MAX_ZOOMS = { vis: 3, sst: 4, chl: 3, truecolor: 7, currents: 2, bathy: 4 };
const DAY_COUNTS = { vis: 6, sst: 1, chl: 1, truecolor: 1, currents: 1 };

const THUMBNAIL_PAGE = { viewport: { width: 112, height: 112 }, deviceScaleFactor: 1.5 };
const HERO_PAGE = { viewport: { width: 585, height: 400 }, deviceScaleFactor: 2 };

const THUMBNAIL_CAMERAS: Record<LayerId, ChartScene["camera"]> = {
  vis: { lat: 25.4, lon: -81, zoom: 3.9 },
  sst: { lat: 36.5, lon: -72.5, zoom: 2.6 },
  chl: { lat: 27.5, lon: -87.5, zoom: 2.8 },
  truecolor: { lat: 25, lon: -78.8, zoom: 3.6 },
  currents: { lat: 30.5, lon: -77.5, zoom: 3.4 },
  bathy: { lat: 19, lon: -67.5, zoom: 3.3 },
};
const HERO_CAMERA = { lat: 38, lon: -67.5, zoom: 4.2 };

const sources = createSampleSources(MAX_ZOOMS);
const browser = await chromium.launch(getChromiumLaunchOptions());
const temporaryDatabase = await createTemporaryDatabase();
const { server, database } = await createDevServer(temporaryDatabase.url, sources);

async function provideTile(key: TileKey): Promise<TileResponse> {
  const { statusCode, rawPayload } = await server.inject(`/tiles/${formatTilePath(key)}`);
  if (statusCode === 200) return createLoadedResponse(key.z, rawPayload);
  return { status: statusCode === 204 ? "empty" : "unavailable" };
}

function getLayers(layerId: LayerId): Partial<ChartLayers> {
  return {
    overlay:
      layerId === "bathy" ? null : { layerId, date: SAMPLE_DATE, maxZoom: MAX_ZOOMS[layerId] },
    bathymetry: { maxZoom: MAX_ZOOMS.bathy, isShaded: true },
  };
}

async function renderPicture(assetPath: string, pageOptions: typeof HERO_PAGE, scene: ChartScene) {
  const page = await browser.newPage(pageOptions);
  const host = new ChartPageHost(page, provideTile);
  await host.loadPage();
  await host.showScene(scene);
  await host.waitUntilDrawn();
  // Town names would be cut off in a thumbnail and compete with the paywall's title.
  await page.evaluate("chartMap.removeLayer('town-labels').once('render').then(() => {})");
  await sharp(await page.screenshot())
    .jpeg({ quality: 88, chromaSubsampling: "4:4:4", mozjpeg: true })
    .toFile(join(PROJECT_DIRECTORY, "assets", assetPath));
  await page.close();
  console.log(`Rendered ${assetPath}`);
}

try {
  await publishSampleData({
    database,
    sources,
    latestDate: SAMPLE_DATE,
    selection: { dayCounts: DAY_COUNTS, hasBathymetry: true },
  });
  for (const layerId of LAYER_IDS) {
    await renderPicture(`thumbnails/${layerId}.jpg`, THUMBNAIL_PAGE, {
      camera: THUMBNAIL_CAMERAS[layerId],
      layers: getLayers(layerId),
      opacity: { overlay: 1, bathymetry: layerId === "bathy" ? 1 : 0 },
    });
  }
  await renderPicture("paywall-hero.jpg", HERO_PAGE, {
    camera: HERO_CAMERA,
    layers: getLayers("sst"),
    theme: DARK_CHART_THEME,
    opacity: { overlay: 1, bathymetry: 0.5 },
  });
} finally {
  await browser.close();
  await server.close();
  await temporaryDatabase.drop();
}
