import { formatAreaName, suggestRegionName } from "@/offline/areaNames";
import { listViewedAreas } from "@/offline/viewedAreas";

function createTile(layerId, [z, x, y], lastViewedAtMs = 0) {
  return { key: { layerId, date: null, z, x, y }, bytes: 100, lastViewedAtMs };
}

describe("listViewedAreas", () => {
  it("adds up the tiles of every layer and zoom in one zoom-4 block", () => {
    const tiles = [
      createTile("vis", [4, 8, 5]),
      createTile("bathy", [7, 70, 46]),
      createTile("truecolor", [8, 70, 109]),
    ];

    expect(listViewedAreas(tiles)).toMatchObject([
      { bounds: [-90, 22.5, -78.75, 33.75], bytes: 300 },
    ]);
  });

  it("lists the latest block first, and the tiles wider than a block last", () => {
    const tiles = [
      createTile("vis", [3, 4, 2], 3),
      createTile("vis", [4, 8, 5], 1),
      createTile("vis", [4, 9, 5], 2),
    ];

    expect(listViewedAreas(tiles).map(({ id }) => id)).toEqual(["9/5", "8/5", "overview"]);
  });
});

describe("area names", () => {
  it.each([
    [[123.75, -11.25, 135, 0], "Around 6° S, 129° E"],
    [[176, -19, -178, -17], "Around 18° S, 179° E"],
    [[-80.8, 24.6, -80.4, 25], "Around 24.8° N, 80.6° W"],
  ])("names the box %j without a site %s", (box, expectedName) => {
    expect(formatAreaName(box, []).replaceAll("\u00A0", " ")).toBe(expectedName);
  });

  it("suggests the site nearest to the centre of a region", () => {
    const sites = [
      { name: "Edge", lat: 1, lon: 1 },
      { name: "Centre", lat: 5, lon: 6 },
    ];

    expect(suggestRegionName([0, 0, 10, 10], sites)).toBe("Centre");
  });
});
