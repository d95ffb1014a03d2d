import { assert, boolean, integer, property, uint8Array } from "fast-check";
import { describe, expect, it } from "vitest";
import { TILE_CELL_COUNT } from "@core/valueGrid";
import {
  createValueTile,
  decodeValueTile,
  getAgeDays,
  hasValueTileFraming,
  InvalidTileError,
  isDilatedCell,
  packCellFlags,
  parseValueTile,
  readCellCode,
  writeCellCode,
} from "@core/valueTile";
import { compressTile, createUniformTile } from "@tests/support/valueTiles";

describe("the byte layout", () => {
  it("starts with the signature, the version and the band count", () => {
    expect([...createValueTile(2).payload.subarray(0, 8)]).toEqual([80, 72, 86, 84, 1, 2, 0, 0]);
  });

  it("stores the high bytes of a band after its low bytes", () => {
    const { payload, bands } = createValueTile(1);

    writeCellCode(bands[0], 0, 0x1234);

    expect([payload[8], payload[8 + 72_900]]).toEqual([0x34, 0x12]);
  });
});

describe("decodeValueTile", () => {
  it("returns the code that was written to any cell of any band", () => {
    const cellIndices = integer({ min: 0, max: TILE_CELL_COUNT - 1 });
    const codes = integer({ min: 0, max: 0xffff });
    assert(
      property(integer({ min: 0, max: 1 }), cellIndices, codes, (bandIndex, cellIndex, code) => {
        const tile = createValueTile(2);
        writeCellCode(tile.bands[bandIndex], cellIndex, code);

        const decodedTile = decodeValueTile(compressTile(tile), 2);

        expect(readCellCode(decodedTile.bands[bandIndex], cellIndex)).toBe(code);
      }),
      { numRuns: 30 },
    );
  });

  it("rejects arbitrary bytes", () => {
    assert(
      property(uint8Array({ maxLength: 200 }), (bytes) => {
        expect(() => decodeValueTile(bytes, 1)).toThrow(InvalidTileError);
      }),
    );
  });

  it("rejects a tile with another band count", () => {
    expect(() => decodeValueTile(compressTile(createValueTile(1)), 2)).toThrow("bandCount 2");
  });
});

describe("parseValueTile", () => {
  it("rejects a payload without the signature", () => {
    expect(() => parseValueTile(new Uint8Array(8))).toThrow("value tile signature");
  });

  it("rejects a newer format version", () => {
    const { payload } = createValueTile(1);
    payload[4] = 2;

    expect(() => parseValueTile(payload)).toThrow("format version must be 1, received 2");
  });

  it("rejects a short payload", () => {
    const payload = createValueTile(1).payload.subarray(0, 100);

    expect(() => parseValueTile(payload)).toThrow("payload length must be 218708, received 100");
  });
});

it("detects every truncation of a tile from its framing", () => {
  const bytes = compressTile(createUniformTile("vis", { values: [10] }));
  assert(
    property(integer({ min: 0, max: bytes.length - 1 }), (length) => {
      expect(hasValueTileFraming(bytes.subarray(0, length), 1)).toBe(false);
    }),
  );
});

it("unpacks the flags that were packed", () => {
  assert(
    property(integer({ min: 0, max: 5 }), boolean(), (ageDays, isDilated) => {
      const cellFlags = packCellFlags(ageDays, isDilated);

      expect([getAgeDays(cellFlags), isDilatedCell(cellFlags)]).toEqual([ageDays, isDilated]);
    }),
  );
});
