// A stand-in for Copernicus Marine and NOAA's ETOPO host, for the production clients to read.
import type { DataDate } from "@core/dataDates";
import type { Dataset } from "@server/sources/copernicus/datasets";
import { FILE_SPAN_DEGREES, formatEtopoFileName, type FileCorner } from "@server/sources/etopoFile";
import type { HttpClientOptions } from "@server/sources/httpClient";
import { createProductionSources } from "@server/sources/productionSources";
import { mapValues } from "es-toolkit";
import { writeArrayBuffer } from "geotiff";
import { startLoopbackServer } from "./loopbackProviderServer";
import {
  buildZarrStore,
  FLOAT32_PACKING,
  type Field,
  type StoreLayout,
} from "./loopbackProviderZarr";

const CONFIG_PATH = "/clientsConfigV1.json";

/** 3 × 6 cells of 60°, latitude ascending, in four chunks of which three overhang the array. */
const DEFAULT_LAYOUT: StoreLayout = {
  axes: {
    latitude: { firstDegrees: -60, stepDegrees: 60, sampleCount: 3 },
    longitude: { firstDegrees: -150, stepDegrees: 60, sampleCount: 6 },
  },
  chunkShape: [2, 4],
  packing: FLOAT32_PACKING,
};

export interface DatasetOptions extends Partial<StoreLayout> {
  /** Such as `_202311`. */
  idSuffix?: string;
  /** The STAC item's `admp_` properties. */
  properties?: object;
}

export type LoopbackProvider = Awaited<ReturnType<typeof startLoopbackProvider>>;

export function getProviderConfig(origin: string) {
  return {
    copernicusConfigUrl: origin + CONFIG_PATH,
    copernicusUsername: "test-operator",
    etopoBaseUrl: `${origin}/etopo`,
    gibsBaseUrl: `${origin}/gibs`,
  };
}

export async function startLoopbackProvider() {
  const server = await startLoopbackServer();
  const { origin, files } = server;
  const putJson = (path: string, document: object) => files.set(path, JSON.stringify(document));
  const config = getProviderConfig(origin);

  function putCatalogues(stacRoots: string[]) {
    putJson(CONFIG_PATH, { catalogues: stacRoots.map((path) => ({ stacRoot: origin + path })) });
  }

  function putProduct(productPath: string) {
    const links = [...files.keys()]
      .filter((path) => path.startsWith(productPath) && path.endsWith("/dataset.stac.json"))
      .map((path) => ({ rel: "item", href: path.replace(productPath, "") }));
    putJson(`${productPath}product.stac.json`, { links });
  }

  /** Adds or replaces a version of `dataset`. `days` holds one field per variable for each date. */
  async function putDataset(
    { productId, datasetId, variables }: Dataset,
    days: Record<DataDate, Field[]>,
    { idSuffix = "_202311", properties = {}, ...layout }: DatasetOptions = {},
  ) {
    const itemId = datasetId + idSuffix;
    const storePath = `/arco/${itemId}/timeChunked.zarr`;
    const storeLayout = { ...DEFAULT_LAYOUT, ...layout };
    for (const [key, body] of await buildZarrStore(variables, Object.values(days), storeLayout)) {
      files.set(`${storePath}/${key}`, body);
    }

    const coords = { type: "explicit", values: Object.keys(days).map(Date.parse) };
    const timeChunked = { href: origin + storePath, viewDims: { time: { coords } } };
    putJson(`/stac/${productId}/${itemId}/dataset.stac.json`, {
      properties,
      assets: { timeChunked },
    });
    putProduct(`/stac/${productId}/`);
    putCatalogues(["/stac/"]);
  }

  function putEtopoFile(corner: FileCorner, getElevationM: Field, cellsPerDegree = 4) {
    const size = FILE_SPAN_DEGREES * cellsPerDegree;
    const elevations = new Float32Array(size * size).map((_, index) =>
      getElevationM(
        corner.north - (Math.floor(index / size) + 0.5) / cellsPerDegree,
        corner.west + ((index % size) + 0.5) / cellsPerDegree,
      ),
    );
    const tiff = writeArrayBuffer(elevations, {
      width: size,
      height: size,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [1 / cellsPerDegree, 1 / cellsPerDegree, 0],
      ModelTiepoint: [0, 0, 0, corner.west, corner.north, 0],
      GDAL_NODATA: "-99999",
    });
    files.set(`/etopo/${formatEtopoFileName(corner)}`, new Uint8Array(tiff));
  }

  /** Returns the production clients on this provider, at `maxZoom` 0 and with one quick retry. */
  function createSources(httpOptions?: HttpClientOptions) {
    const options = { retryCount: 1, retryDelayMs: 1, ...httpOptions };
    const sources = createProductionSources(config, options);
    return mapValues(sources, (source) => ({ ...source, maxZoom: 0 }));
  }

  return { ...server, config, putCatalogues, putDataset, putEtopoFile, createSources };
}
