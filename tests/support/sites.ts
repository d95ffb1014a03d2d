import { range } from "es-toolkit";

const CREATED_AT = "2027-01-01T08:00:00.000Z";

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
