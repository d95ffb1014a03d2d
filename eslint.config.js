import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

/** The directories that each source directory must not import. */
const FORBIDDEN_IMPORTS = {
  core: ["src", "chart-page", "server"],
  src: ["chart-page", "server"],
  "chart-page": ["src", "server"],
  server: ["src", "chart-page"],
  "index.tsx": ["chart-page", "server"],
};
const TOOLING_DIRECTORIES = ["dev", "scripts", "tests", "bench"];

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, ...TOOLING_DIRECTORIES],
}));

export default defineConfig([
  globalIgnores(["android", "ios", "assets/generated", "build", "test-results", "**/.expo"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
      "import/no-unresolved": ["error", { ignore: ["^@assets/generated/"] }],
    },
  },
  {
    files: ["{core,src,chart-page,server,dev,scripts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{core,src,chart-page}/**"],
    rules: { "import/no-nodejs-modules": "error" },
  },
]);
