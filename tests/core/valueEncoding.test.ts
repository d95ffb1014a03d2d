import { assert, constantFrom, double, property } from "fast-check";
import { expect, it } from "vitest";
import { decodeValue, encodeValue, VALUE_ENCODINGS } from "@core/valueEncoding";

it("decodes any encodable value to within half a step", () => {
  const encodings = constantFrom(...Object.values(VALUE_ENCODINGS));
  assert(
    property(encodings, double({ min: 0, max: 65_534, noNaN: true }), (encoding, stepCount) => {
      const value = encoding.minimum + stepCount * encoding.step;

      const decodedValue = decodeValue(encoding, encodeValue(encoding, value));

      expect(Math.abs(decodedValue - value)).toBeLessThan(encoding.step * 0.5001);
    }),
  );
});

it("encodes NaN as code 0", () => {
  expect(encodeValue(VALUE_ENCODINGS.vis, NaN)).toBe(0);
});

it("decodes code 0 as NaN", () => {
  expect(decodeValue(VALUE_ENCODINGS.vis, 0)).toBeNaN();
});

it("saturates a value below the minimum to code 1", () => {
  expect(encodeValue(VALUE_ENCODINGS.sst, -20)).toBe(1);
});

it("saturates a value above the range to the last code", () => {
  expect(encodeValue(VALUE_ENCODINGS.chl, 1000)).toBe(65_535);
});
