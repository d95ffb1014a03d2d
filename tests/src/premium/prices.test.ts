import { describePlan, formatPrice } from "@/premium/prices";

it("omits decimals for a currency that has none", () => {
  expect(formatPrice({ price: 6000, currencyCode: "JPY" })).toBe("¥6,000");
});

it("describes a yearly plan by its monthly cost", () => {
  expect(describePlan({ period: "year", price: 39.99, currencyCode: "EUR" })).toBe("€3.33 a month");
});
