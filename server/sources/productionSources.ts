import { LAYER_DEFINITIONS } from "@core/layers";
import type { Config } from "@server/config";
import { createCopernicusClient } from "./copernicus/copernicusClient";
import { createDatasetSource, createMonthlySecchiSource } from "./copernicus/copernicusSources";
import { DATASETS } from "./copernicus/datasets";
import { createTemperatureSources } from "./copernicus/temperatureSources";
import { createEtopoSource } from "./etopo";
import { createGibsSource } from "./gibs";
import { createHttpClient, type HttpClientOptions } from "./httpClient";
import type { GridLayerId, GridLayerSource, GridSource, Sources } from "./sources";

/** Enough for four files of 35 MB at once over a link of 2 Mbit/s. */
const ETOPO_TIMEOUT_MS = 10 * 60_000;

type ProviderConfig = Pick<
  Config,
  "copernicusConfigUrl" | "copernicusUsername" | "etopoBaseUrl" | "gibsBaseUrl"
>;

function createCopernicusLayer(layerId: GridLayerId, gridSources: GridSource[]): GridLayerSource {
  const { maxZoom } = LAYER_DEFINITIONS[layerId];
  return { sourceName: "Copernicus Marine", maxZoom, gridSources };
}

export function createProductionSources(
  config: ProviderConfig,
  httpOptions: HttpClientOptions = {},
): Sources {
  const httpClient = createHttpClient(httpOptions);
  const etopoHttpClient = createHttpClient({ timeoutMs: ETOPO_TIMEOUT_MS, ...httpOptions });
  const { copernicusConfigUrl, copernicusUsername } = config;
  const client = createCopernicusClient(httpClient, copernicusConfigUrl, copernicusUsername);

  return {
    vis: createCopernicusLayer("vis", [
      createDatasetSource(client, "Secchi L3", DATASETS.secchi, DATASETS.secchiMultiYear),
    ]),
    sst: createCopernicusLayer("sst", createTemperatureSources(client)),
    chl: createCopernicusLayer("chl", [
      createDatasetSource(client, "Chlorophyll L3", DATASETS.chlorophyllL3),
      createDatasetSource(
        client,
        "Chlorophyll L4",
        DATASETS.chlorophyllL4,
        DATASETS.chlorophyllL4MultiYear,
      ),
    ]),
    currents: createCopernicusLayer("currents", [
      createDatasetSource(client, "Currents", DATASETS.currents),
    ]),
    truecolor: createGibsSource(config.gibsBaseUrl, httpClient),
    bathy: createEtopoSource(config.etopoBaseUrl, etopoHttpClient),
    climatology: createMonthlySecchiSource(client),
  };
}
