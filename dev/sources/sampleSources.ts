import { WORLD_BOX } from "@core/geography";
import { getCellsPerDegree } from "@core/valueGrid";
import { getCellAxes, type GridFactory, type SourceGrid } from "@server/sources/sourceGrid";
import type { GridLayerId, GridLayerSource, Sources } from "@server/sources/sources";
import { once } from "es-toolkit";
import { Piscina } from "piscina";
import type { GridContent, GridTask } from "./renderGrid";

const SOURCE_NAME = "Sample data";

/** Every sample year is the same, so the climatology needs only one. */
const CLIMATOLOGY_YEAR = 2025;

type MaxZooms = Record<keyof Sources, number>;

/** Apart from `vis`, these are below the real layers' zooms, so that a month takes minutes. */
const DEFAULT_MAX_ZOOMS: MaxZooms = {
  vis: 4,
  sst: 3,
  chl: 3,
  currents: 2,
  truecolor: 7,
  bathy: 4,
  climatology: 3,
};

/** Rendering takes seconds, so it stays off the event loop. Idle threads do not prevent exit. */
const getRenderPool = once(
  () =>
    new Piscina({
      filename: new URL("./renderWorkerEntry.js", import.meta.url).href,
      name: "renderGrid",
      minThreads: 1,
      maxThreads: 2,
      idleTimeout: 60_000,
    }),
);

/** Returns sources of a synthetic global ocean. A date gives the same values in every process. */
export function createSampleSources(maxZoomOverrides: Partial<MaxZooms> = {}): Sources {
  const maxZooms = { ...DEFAULT_MAX_ZOOMS, ...maxZoomOverrides };

  async function readGrid(
    content: GridContent,
    createGrid: GridFactory,
    box = WORLD_BOX,
  ): Promise<SourceGrid> {
    const zoom = maxZooms[content.sourceId];
    const grid = createGrid(
      getCellAxes(box, getCellsPerDegree(zoom)),
      content.sourceId === "currents" ? 2 : 1,
    );
    await getRenderPool().run({ content, zoom, grid } satisfies GridTask);
    return grid;
  }

  const createLayerSource = (sourceId: GridLayerId): GridLayerSource => ({
    sourceName: SOURCE_NAME,
    maxZoom: maxZooms[sourceId],
    gridSources: [
      {
        name: SOURCE_NAME,
        readDay: (date, createGrid) => readGrid({ sourceId, date }, createGrid),
      },
    ],
  });

  return {
    vis: createLayerSource("vis"),
    sst: createLayerSource("sst"),
    chl: createLayerSource("chl"),
    currents: createLayerSource("currents"),
    truecolor: {
      sourceName: SOURCE_NAME,
      maxZoom: maxZooms.truecolor,
      productIds: ["sample"],
      fetchTile: (request) => getRenderPool().run(request, { name: "renderImageryTile" }),
    },
    bathy: {
      sourceName: SOURCE_NAME,
      maxZoom: maxZooms.bathy,
      readDepth: (box, createGrid) => readGrid({ sourceId: "bathy" }, createGrid, box),
    },
    climatology: {
      maxZoom: maxZooms.climatology,
      listCompleteYears: async () => [CLIMATOLOGY_YEAR],
      readMonth: (_year, month, createGrid) =>
        readGrid({ sourceId: "climatology", month }, createGrid),
    },
  };
}
