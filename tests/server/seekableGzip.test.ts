import { gunzipSync, gzipSync } from "node:zlib";
import { compressSeekable, getHeaderLength, inflateByte, locateBlock } from "@server/seekableGzip";
import { assert, integer, nat, property, tuple, uint8Array } from "fast-check";
import { gunzipSync as gunzipWithFflate } from "fflate";
import { expect, it } from "vitest";

/** Up to four blocks of a repeated pattern. */
const payloadArbitrary = tuple(
  integer({ min: 1, max: 60_000 }),
  uint8Array({ minLength: 1, maxLength: 99 }),
).map(([length, pattern]) => Buffer.alloc(length, pattern));

function seekByte(payload: Buffer, payloadOffset: number): number {
  const stream = compressSeekable(payload);
  const header = stream.subarray(0, getHeaderLength(payload.length));
  const { offset, length } = locateBlock(header, payloadOffset);
  return inflateByte(stream.subarray(offset, offset + length), payloadOffset);
}

it.each([
  ["zlib", gunzipSync],
  ["fflate", gunzipWithFflate],
])("writes a stream that %s inflates to the payload", (_, gunzip) => {
  assert(
    property(payloadArbitrary, (payload) => {
      expect(payload.equals(gunzip(compressSeekable(payload)))).toBe(true);
    }),
  );
});

it("reads any byte from the header and one block", () => {
  assert(
    property(payloadArbitrary, nat(), (payload, index) => {
      const payloadOffset = index % payload.length;

      expect(seekByte(payload, payloadOffset)).toBe(payload[payloadOffset]);
    }),
  );
});

it.each([0, 16_383, 16_384, 32_767])("reads the byte at the block edge %i", (payloadOffset) => {
  const payload = Buffer.alloc(32_768);
  payload[payloadOffset] = 7;

  expect(seekByte(payload, payloadOffset)).toBe(7);
});

it("rejects a gzip header without a block index", () => {
  expect(() => locateBlock(gzipSync(Buffer.alloc(100)), 0)).toThrow("header has no block index");
});
