import { WORLD_BOX } from "@core/geography";
import { DATED_LAYER_IDS, type LayerId } from "@core/layers";
import { getLayerTileRange, getTileContentType, type TileKey } from "@core/tileKey";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { RoutePlugin } from "../dependencies";
import { errorResponseSchema, sendError } from "../errors";
import { dateParameterSchema, tileIndexParameterSchema } from "../parameters";
import { createTileReader } from "../tileReader";

const IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable";

const coordinatesSchema = z.object({
  z: tileIndexParameterSchema,
  x: tileIndexParameterSchema,
  y: tileIndexParameterSchema,
});

const datedKeySchema = z.object({
  layer: z.enum(DATED_LAYER_IDS, `must be one of ${DATED_LAYER_IDS.join(", ")}`),
  date: dateParameterSchema,
  ...coordinatesSchema.shape,
});

function createResponseSchemas(layerIds: LayerId[]) {
  const binaryBody = { schema: z.unknown().meta({ type: "string", format: "binary" }) };
  return {
    200: {
      description: "The tile",
      content: Object.fromEntries(layerIds.map((id) => [getTileContentType(id), binaryBody])),
    },
    204: z.undefined().describe("The tile is published and has no data"),
    400: errorResponseSchema.describe("The tile key is invalid"),
    404: errorResponseSchema.describe("The tile is not published"),
  };
}

/** Returns a message that names the first coordinate outside the layer's grid, if there is one. */
function findRangeViolation(key: TileKey, maxZoom: number): string | undefined {
  if (key.z > maxZoom) return `z must be at most ${maxZoom} for layer ${key.layerId}`;

  const { columnCount, rowCount } = getLayerTileRange(key.layerId, WORLD_BOX, key.z);
  if (key.x >= columnCount) return `x must be less than ${columnCount} at zoom ${key.z}`;
  if (key.y >= rowCount) return `y must be less than ${rowCount} at zoom ${key.z}`;
  return undefined;
}

export const registerTileRoutes: RoutePlugin = async (server, dependencies) => {
  const readTile = createTileReader(dependencies);

  async function handleTileRequest(reply: FastifyReply, key: TileKey): Promise<unknown> {
    const violation = findRangeViolation(key, dependencies.sources[key.layerId].maxZoom);
    if (violation) return sendError(reply, 400, violation);

    const tile = await readTile(key);
    if (!tile) return sendError(reply, 404, "The tile is not published");

    reply.header("cache-control", IMMUTABLE_CACHE_CONTROL);
    if (!tile.body) return reply.code(204).send();

    reply.type(getTileContentType(key.layerId));
    return tile.body;
  }

  server.get("/tiles/:layer/:date/:z/:x/:y", {
    schema: {
      summary: "A tile of a daily layer",
      params: datedKeySchema,
      response: {
        ...createResponseSchemas(DATED_LAYER_IDS),
        502: errorResponseSchema.describe("The true-colour provider is unavailable"),
      },
    },
    handler: ({ params: { layer, date, z, x, y } }, reply) =>
      handleTileRequest(reply, { layerId: layer, date, z, x, y }),
  });

  server.get("/tiles/bathy/:z/:x/:y", {
    schema: {
      summary: "A bathymetry tile",
      params: coordinatesSchema,
      response: createResponseSchemas(["bathy"]),
    },
    handler: ({ params }, reply) =>
      handleTileRequest(reply, { layerId: "bathy", date: null, ...params }),
  });
};
