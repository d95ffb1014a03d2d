import { gunzipSync } from "node:zlib";
import type { Position } from "@core/geography";
import { sampleCell } from "@core/pointSampler";
import { locateCell } from "@core/valueGrid";
import { parseValueTile } from "@core/valueTile";
import { findTile, type TileSet } from "@server/database/tiles";
import { createPipeline } from "@server/pipeline/pipeline";
import type { Sources } from "@server/sources/sources";
import { afterAll } from "vitest";
import { silentLogger } from "./loggers";
import { setUpTestDatabase } from "./testDatabase";

export const ATLANTIC: Position = { lat: 0.1, lon: -30.1 };

/** Creates one pipeline for the calling test file. Tests assign to `sources` and `clock.now`. */
export async function setUpTestPipeline() {
  const { database } = await setUpTestDatabase();
  const sources = {} as Sources;
  const clock = { now: new Date() };
  const pipeline = createPipeline({
    database,
    sources,
    logger: silentLogger,
    getCurrentTime: () => clock.now,
    threadCount: 1,
  });
  afterAll(() => pipeline.close());

  /** Resolves to undefined when the tile is not stored, and to null for a cell without data. */
  async function readCell(tileSet: TileSet, position = ATLANTIC, zoom = 0) {
    const { tile, cellIndex } = locateCell(position, zoom);
    const body = (await findTile(database, tileSet, tile))?.body;
    const layerId = "layerId" in tileSet ? tileSet.layerId : "vis";
    return body && sampleCell(layerId, parseValueTile(gunzipSync(body)), cellIndex);
  }

  return { database, sources, clock, pipeline, readCell };
}
