// The stored form of the cache index, about 25 bytes of JSON per tile.
import { groupBy } from "es-toolkit";
import { z } from "zod";
import type { RecordDefinition } from "@/storage/recordStorage";
import { formatTilePath, tileKeySchema } from "@core/tileKey";
import type { CachedTile } from "./cachedTile";

const MS_PER_SECOND = 1000;
const FIELDS_PER_TILE = 6;

// z.array(z.int()) allocates for each element, and a large index has a million of them.
const tileFieldsSchema = z.custom<number[]>(
  (fields) =>
    Array.isArray(fields) &&
    fields.length % FIELDS_PER_TILE === 0 &&
    fields.every(Number.isSafeInteger),
);

const shardSchema = z.array(
  tileKeySchema.pick({ layerId: true, date: true }).extend({
    baseTimeS: z.int(),
    /** Per tile: z, x, y, bytes, then the fetch and view times in seconds from `baseTimeS`. */
    fields: tileFieldsSchema,
  }),
);
type StoredShard = z.infer<typeof shardSchema>;

export const SHARD_COUNT_RECORD: RecordDefinition<number> = {
  name: "tileIndex.shardCount",
  subject: "offlineData",
  version: 1,
  schema: z.int().nonnegative(),
};

export function getShardRecord(shardIndex: number): RecordDefinition<StoredShard> {
  return {
    name: `tileIndex.${shardIndex}`,
    subject: "offlineData",
    version: 1,
    schema: shardSchema,
  };
}

function convertToSeconds(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_SECOND);
}

export function encodeShard(tiles: CachedTile[]): StoredShard {
  const tileGroups = Object.values(groupBy(tiles, ({ key }) => `${key.layerId}/${key.date}`));
  return tileGroups.map((group) => {
    const { layerId, date } = group[0].key;
    const baseTimeS = convertToSeconds(group[0].fetchedAtMs);
    const fields = group.flatMap(({ key, bytes, fetchedAtMs, lastViewedAtMs }) => [
      key.z,
      key.x,
      key.y,
      bytes,
      convertToSeconds(fetchedAtMs) - baseTimeS,
      convertToSeconds(lastViewedAtMs) - baseTimeS,
    ]);
    return { layerId, date, baseTimeS, fields };
  });
}

export function decodeShard(shard: StoredShard, shardIndex: number): CachedTile[] {
  const tiles: CachedTile[] = [];
  for (const { layerId, date, baseTimeS, fields } of shard) {
    for (let offset = 0; offset < fields.length; offset += FIELDS_PER_TILE) {
      const key = {
        layerId,
        date,
        z: fields[offset],
        x: fields[offset + 1],
        y: fields[offset + 2],
      };
      tiles.push({
        key,
        filePath: formatTilePath(key),
        bytes: fields[offset + 3],
        fetchedAtMs: (baseTimeS + fields[offset + 4]) * MS_PER_SECOND,
        lastViewedAtMs: (baseTimeS + fields[offset + 5]) * MS_PER_SECOND,
        shardIndex,
      });
    }
  }
  return tiles;
}
