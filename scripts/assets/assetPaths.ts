import { join } from "node:path";

export const PROJECT_DIRECTORY = join(import.meta.dirname, "../..");

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, "assets/generated");

export const LAND_MASK_PATH = join(OUTPUT_DIRECTORY, "land-mask.bin.gz");
export const BASEMAP_PATH = join(OUTPUT_DIRECTORY, "basemap.pmtiles");
export const CHART_PAGE_PATH = join(OUTPUT_DIRECTORY, "chart-page.html");
