import { range } from "es-toolkit";

const CREATED_AT = "2027-01-01T08:00:00.000Z";

export const MARKUP_NAME = `</script><b>"Diver's" & co`;

/** `siteIndex` determines the id, and the default name and position. */
export function createSite(siteIndex, fields = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(siteIndex).padStart(12, "0")}`,
    name: `Site ${siteIndex}`,
    notes: "",
    lat: -20 + siteIndex / 10,
    lon: -120,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function createSites(siteCount) {
  return range(siteCount).map((siteIndex) => createSite(siteIndex));
}

export const DIVE_SITES = [
  {
    name: "Alligator Reef",
    lat: 24.84,
    lon: -80.552,
    notes: "Second mooring ball. Best on the flood.",
  },
  { name: "Shark Reef", lat: 27.7253, lon: 34.2589 },
  { name: "Cape Kri", lat: -0.5565, lon: 130.6904 },
  { name: "Palancar Gardens", lat: 20.3392, lon: -87.0286 },
  { name: "Casino Point", lat: 33.3492, lon: -118.3247 },
  { name: "Shelly Beach", lat: -33.7995, lon: 151.2975 },
].map((fields, siteIndex) => createSite(siteIndex, fields));
