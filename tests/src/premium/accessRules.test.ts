import {
  canCompareSites,
  canPickDate,
  canUseLayer,
  getRemainingPremiumMs,
} from "@/premium/accessRules";
import { LAYER_IDS } from "@core/layers";

const NOW_MS = Date.parse("2027-01-09T12:00:00Z");

describe("canUseLayer", () => {
  it("gives a free user visibility and bathymetry", () => {
    expect(LAYER_IDS.filter((id) => canUseLayer(id, false))).toEqual(["vis", "bathy"]);
  });

  it("locks no layer for a subscriber", () => {
    expect(LAYER_IDS.filter((id) => !canUseLayer(id, true))).toEqual([]);
  });
});

describe("canPickDate", () => {
  it("lets a free user go back 3 days", () => {
    expect(canPickDate("2026-12-30", "2027-01-02", false)).toBe(true);
  });

  it("locks the fourth day back for a free user", () => {
    expect(canPickDate("2026-12-29", "2027-01-02", false)).toBe(false);
  });

  it("lets a subscriber go back 30 days", () => {
    expect(canPickDate("2026-12-03", "2027-01-02", true)).toBe(true);
  });
});

describe("canCompareSites", () => {
  it("locks Compare for a free user", () => {
    expect(canCompareSites(false)).toBe(false);
  });
});

describe("getRemainingPremiumMs", () => {
  it.each([
    [1000, "a second before the expiry", { premium: true, expiresAt: "2027-01-09T12:00:01Z" }],
    [0, "after the expiry", { premium: true, expiresAt: "2027-01-09T11:00:00Z" }],
    [0, "after a refund", { premium: false, expiresAt: "2028-01-09T12:00:00Z" }],
    [0, "without an entitlement", null],
    [Infinity, "without an expiry", { premium: true, expiresAt: null }],
  ])("returns %d %s", (expectedMs, _description, entitlement) => {
    expect(getRemainingPremiumMs(entitlement, NOW_MS)).toBe(expectedMs);
  });
});
