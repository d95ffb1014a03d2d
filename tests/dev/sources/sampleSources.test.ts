import { getMercatorTileRange } from "@core/mercatorGrid";
import { createSampleSources } from "@dev/sources/sampleSources";
import { createGridPool } from "@server/pipeline/gridPool";
import { mean } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

const DATE = "2027-01-08";
const SOUTH_PACIFIC_GYRE = [-130, -30, -110, -20];
const BENGUELA_UPWELLING = [12, -28, 16, -18];
const AMAZON_MOUTH = [-51, -1, -48, 3];
const FLORIDA_STRAITS = [-80, 26, -79.3, 27];
const NORTHERN_RED_SEA = [34, 24, 37, 27];
const RAJA_AMPAT = [129, -2, 131, 0];

const sources = createSampleSources({
  vis: 0,
  sst: 0,
  chl: 0,
  currents: 1,
  bathy: 2,
  climatology: 0,
});

/** A new pool never reuses the memory of the returned grid. */
function readGrid(readSource) {
  return createGridPool().withGrids(readSource);
}

function readDay(layerId, date = DATE) {
  return readGrid((createGrid) => sources[layerId].gridSources[0].readDay(date, createGrid));
}

function readMonth(month) {
  return readGrid((createGrid) => sources.climatology.readMonth(2025, month, createGrid));
}

function getMeanInBox({ longitude, bands }, [west, south, east, north], bandIndex = 0) {
  const values = bands[bandIndex].filter((value, index) => {
    const lat = 90 - (Math.floor(index / longitude.sampleCount) + 0.5) * longitude.stepDegrees;
    const lon = -180 + ((index % longitude.sampleCount) + 0.5) * longitude.stepDegrees;
    return lat > south && lat < north && lon > west && lon < east && !Number.isNaN(value);
  });
  return mean([...values]);
}

function countValidCells({ bands }) {
  return bands[0].filter((value) => !Number.isNaN(value)).length;
}

const secchiGrid = await readDay("vis");
const julyGrid = await readMonth(7);
const novemberGrid = await readMonth(11);

describe("visibility", () => {
  it("has the same bytes on every read of a date", async () => {
    const { bands } = await readDay("vis");

    expect(Buffer.from(bands[0].buffer).equals(Buffer.from(secchiGrid.bands[0].buffer))).toBe(true);
  });

  it("is clear in a subtropical gyre", () => {
    expect(getMeanInBox(secchiGrid, SOUTH_PACIFIC_GYRE)).toBeGreaterThan(33);
  });

  it("is reduced in an upwelling region", () => {
    expect(getMeanInBox(secchiGrid, BENGUELA_UPWELLING)).toBeLessThan(12);
  });

  it("is turbid at a river mouth", () => {
    expect(getMeanInBox(secchiGrid, AMAZON_MOUTH)).toBeLessThan(4);
  });

  it("has about a third of the ocean under cloud", () => {
    expect(1 - countValidCells(secchiGrid) / countValidCells(julyGrid)).toBeCloseTo(0.33, 1);
  });

  it("sees most of a day's cloud-covered cells on the next day", async () => {
    const [nextValues] = (await readDay("vis", "2027-01-09")).bands;
    const cloudCellCount = countValidCells(julyGrid) - countValidCells(secchiGrid);

    const clearedValues = nextValues.filter(
      (value, index) => !Number.isNaN(value) && Number.isNaN(secchiGrid.bands[0][index]),
    );

    expect(clearedValues.length / cloudCellCount).toBeGreaterThan(0.5);
  });
});

describe("temperature", async () => {
  const temperatureGrid = await readDay("sst");

  it("is above 27 °C at Raja Ampat", () => {
    expect(getMeanInBox(temperatureGrid, RAJA_AMPAT)).toBeGreaterThan(27);
  });

  it("is at the freezing point of sea water at the North Pole", () => {
    expect(getMeanInBox(temperatureGrid, [-180, 86, 180, 90])).toBeCloseTo(-1.8, 0);
  });
});

it("has more than 1 mg/m³ of chlorophyll in an upwelling region", async () => {
  expect(getMeanInBox(await readDay("chl"), BENGUELA_UPWELLING)).toBeGreaterThan(1);
});

it("has a fast northward current in the Florida Straits", async () => {
  expect(getMeanInBox(await readDay("currents"), FLORIDA_STRAITS, 1)).toBeGreaterThan(0.9);
});

it("is deeper than 8,000 m in the Mariana Trench", async () => {
  const { bands } = await readGrid((createGrid) =>
    sources.bathy.readDepth([141, 10, 146, 13], createGrid),
  );

  expect(Math.max(...bands[0])).toBeGreaterThan(8000);
});

describe("seasons", () => {
  it("makes July clearer than November in the Red Sea", () => {
    expect(
      getMeanInBox(julyGrid, NORTHERN_RED_SEA) - getMeanInBox(novemberGrid, NORTHERN_RED_SEA),
    ).toBeGreaterThan(2);
  });

  it("makes November clearer than July at Raja Ampat", () => {
    expect(
      getMeanInBox(novemberGrid, RAJA_AMPAT) - getMeanInBox(julyGrid, RAJA_AMPAT),
    ).toBeGreaterThan(2);
  });
});

describe("true colour", () => {
  async function fetchImage(box) {
    const { z, firstX, firstY } = getMercatorTileRange(box, 4);
    const request = { productId: "sample", date: DATE, z, x: firstX, y: firstY };
    return sharp(await sources.truecolor.fetchTile(request));
  }

  it("is a JPEG of 256 px", async () => {
    const image = await fetchImage(FLORIDA_STRAITS);

    expect(await image.metadata()).toMatchObject({ format: "jpeg", width: 256, height: 256 });
  });

  it("is mainly blue in a gyre", async () => {
    const image = await fetchImage(SOUTH_PACIFIC_GYRE);

    const { dominant } = await image.stats();

    expect(dominant.b - Math.max(dominant.r, dominant.g)).toBeGreaterThan(30);
  });
});
