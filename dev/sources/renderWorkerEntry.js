// On Node 20 a worker thread does not inherit the main thread's TypeScript loader.
import { fileURLToPath } from "node:url";
import { register } from "tsx/esm/api";

register({ tsconfig: fileURLToPath(new URL("../../tsconfig.json", import.meta.url)) });

export const { renderGrid } = await import("./renderGrid.ts");
export const { renderImageryTile } = await import("./renderImagery.ts");
