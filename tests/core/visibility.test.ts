import { expect, it } from "vitest";
import { estimateVisibilityM } from "@core/visibility";

it("multiplies the Secchi depth by 1.2", () => {
  expect(estimateVisibilityM(10)).toBe(12);
});

it("rounds to one decimal", () => {
  expect(estimateVisibilityM(7.77)).toBe(9.3);
});

it("reports at least 0.5 m", () => {
  expect(estimateVisibilityM(0.1)).toBe(0.5);
});

it("reports at most 40 m", () => {
  expect(estimateVisibilityM(50)).toBe(40);
});
