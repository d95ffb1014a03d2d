// Usage: node .ci/checkBundles.js EXPORT_DIRECTORY
// Fails if a bundle from `expo export --source-maps` contains a module from dev/.
import { readFileSync } from "node:fs";
import { join } from "node:path";

// Expo writes source paths from the project directory, with a leading slash.
const ENTRY_MODULE_PATH = "/index.tsx";
const DEV_DIRECTORY_PATH = "/dev/";

const exportDirectory = process.argv[2];

function readExportedJson(path) {
  return JSON.parse(readFileSync(join(exportDirectory, path), "utf8"));
}

function findBundleError(modulePaths) {
  // Without this, a change in Expo's path format would make the check pass for every bundle.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) return `does not list ${ENTRY_MODULE_PATH}`;

  const devModulePaths = modulePaths.filter((path) => path.startsWith(DEV_DIRECTORY_PATH));
  return devModulePaths.length > 0 ? `contains ${devModulePaths.join(", ")}` : undefined;
}

const { fileMetadata } = readExportedJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const error = findBundleError(sources);
  if (error) {
    console.error(`The ${platform} bundle ${error}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/`);
  }
}
