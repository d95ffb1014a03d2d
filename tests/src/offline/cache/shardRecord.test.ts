import * as fc from "fast-check";
import { decodeShard, encodeShard, getShardRecord } from "@/offline/cache/shardRecord";
import { formatTilePath } from "@core/tileKey";

const { schema } = getShardRecord(0);

const timeMsArbitrary = fc.nat().map((timeS) => timeS * 1000);
const tileArbitrary = fc
  .record({
    key: fc.record({
      layerId: fc.constantFrom("vis", "truecolor", "bathy"),
      date: fc.constantFrom("2027-01-07", "2027-01-08", null),
      z: fc.nat(9),
      x: fc.nat(511),
      y: fc.nat(511),
    }),
    bytes: fc.nat(),
    fetchedAtMs: timeMsArbitrary,
    lastViewedAtMs: timeMsArbitrary,
  })
  .map((tile) => ({ ...tile, filePath: formatTilePath(tile.key), shardIndex: 0 }));

it("decodes the tiles that it encoded", () => {
  fc.assert(
    fc.property(fc.array(tileArbitrary), (tiles) => {
      const storedShard = schema.parse(JSON.parse(JSON.stringify(encodeShard(tiles))));

      expect(new Set(decodeShard(storedShard, 0))).toEqual(new Set(tiles));
    }),
  );
});

it.each([
  ["an incomplete tile", [4, 8, 5]],
  ["a field that is not an integer", [4, 8, 5, "100", 0, 0]],
])("rejects a shard with %s", (_description, fields) => {
  const storedShard = [{ layerId: "bathy", date: null, baseTimeS: 0, fields }];

  expect(schema.safeParse(storedShard).success).toBe(false);
});
