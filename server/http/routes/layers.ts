import { layerListSchema, type Layer } from "@core/apiSchemas";
import { LAYER_RAMPS } from "@core/layerRamps";
import { LAYER_DEFINITIONS, LAYER_IDS, type LayerId } from "@core/layers";
import { listPublishedDates } from "@server/database/dailyRuns";
import type { RoutePlugin } from "../dependencies";

export const registerLayerRoute: RoutePlugin = async (server, { database, sources }) => {
  async function describeLayer(id: LayerId): Promise<Layer> {
    const publishedDates = id === "bathy" ? [] : await listPublishedDates(database, id);
    return {
      id,
      ...LAYER_DEFINITIONS[id],
      maxZoom: sources[id].maxZoom,
      sourceName: sources[id].sourceName,
      legendStops: id === "truecolor" ? [] : [...LAYER_RAMPS[id].stops],
      latestDate: publishedDates.at(-1) ?? null,
      publishedDates,
    };
  }

  server.get("/layers", {
    schema: {
      summary: "The layers and their published dates",
      response: { 200: layerListSchema },
    },
    handler: (_request, reply) => {
      // The app probes this route to detect that it is offline, so a cache must not answer it.
      reply.header("cache-control", "no-store");
      return Promise.all(LAYER_IDS.map(describeLayer));
    },
  });
};
