import { alignHistory, findSitesSharingCell, selectComparedSites } from "@/compare/comparison";
import { createSites } from "@tests/support/sites";

it("shifts a history that ends two days early", () => {
  const visM = [...Array(29).fill(10), 20];

  const aligned = alignHistory({ lastDate: "2027-01-06", visM, sstC: visM }, "2027-01-08");

  expect(aligned.visM.slice(-4)).toEqual([10, 20, null, null]);
});

it("does not group neighbouring sites on opposite sides of a cell edge", () => {
  const sites = [
    { lat: 24.999, lon: -80.51 },
    { lat: 25.001, lon: -80.51 },
  ];

  expect(findSitesSharingCell(sites)).toEqual([]);
});

it("drops a deleted site from the choice", () => {
  const sites = createSites(5);

  const comparedSites = selectComparedSites(sites, [sites[3].id, "deleted", sites[1].id]);

  expect(comparedSites.map((site) => site.name)).toEqual(["Site 3", "Site 1"]);
});
