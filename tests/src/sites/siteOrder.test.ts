import { filterByName, sortByDistance, sortByName } from "@/sites/siteOrder";

const listNames = (sites) => sites.map((site) => site.name);

it("sorts names by number and without regard to accents or case", () => {
  const sites = ["Wreck", "Buoy 10", "île Verte", "Buoy 2"].map((name) => ({ name }));

  expect(listNames(sortByName(sites))).toEqual(["Buoy 2", "Buoy 10", "île Verte", "Wreck"]);
});

it("measures distance across 180°", () => {
  const sites = [
    { name: "Same side", lat: -17, lon: 178 },
    { name: "Other side", lat: -17, lon: -179.9 },
  ];

  expect(sortByDistance(sites, { lat: -17, lon: 179.9 })[0].name).toBe("Other side");
});

it("finds a name without its accents", () => {
  const sites = [{ name: "El Cañón" }, { name: "Wreck" }];

  expect(listNames(filterByName(sites, "canon"))).toEqual(["El Cañón"]);
});
