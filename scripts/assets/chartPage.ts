import { build } from "esbuild";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { PROJECT_DIRECTORY } from "./assetPaths";

async function bundleEntryPoint(
  entryPoint: string,
  define: Record<string, string> = {},
): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    define,
    bundle: true,
    format: "iife",
    target: "safari15",
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** Returns one HTML file that holds the page's script, style sheet and both workers. */
export async function buildChartPage(): Promise<string> {
  const [template, styleSheet, mapWorkerSource, tileWorkerSource] = await Promise.all([
    readFile(join(PROJECT_DIRECTORY, "chart-page/index.html"), "utf8"),
    bundleEntryPoint("./chart-page/page.css"),
    bundleEntryPoint("maplibre-gl/dist/maplibre-gl-worker.mjs"),
    bundleEntryPoint("./chart-page/worker/main.ts"),
  ]);
  // esbuild escapes "</script" and "</style" in its output, so both can be inlined.
  const script = await bundleEntryPoint("./chart-page/main.ts", {
    MAP_WORKER_SOURCE: JSON.stringify(mapWorkerSource),
    TILE_WORKER_SOURCE: JSON.stringify(tileWorkerSource),
  });
  // A replacer function keeps "$&" in the bundles from being read as a substitution pattern.
  return template
    .replace("<!-- page.css -->", () => `<style>${styleSheet}</style>`)
    .replace("<!-- main.ts -->", () => `<script>${script}</script>`);
}
