// The asset build replaces these identifiers with the bundled source of each worker.
declare const MAP_WORKER_SOURCE: string;
declare const TILE_WORKER_SOURCE: string;

function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: "text/javascript" }));
}

/** The suffix makes MapLibre start a classic worker. Its module worker fails under the page's CSP. */
export const MAP_WORKER_URL = `${createScriptUrl(MAP_WORKER_SOURCE)}#.cjs`;
export const TILE_WORKER_URL = createScriptUrl(TILE_WORKER_SOURCE);
