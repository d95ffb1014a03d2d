const { compilerOptions } = require("./tsconfig.json");

/** Packages that publish only ES modules or untranspiled React Native code. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@mapbox",
  "@nodable",
  "@react-native",
  "d3-",
  "expo",
  "geolib",
  "internmap",
  "p-limit",
  "p-queue",
  "p-timeout",
  "pbf",
  "react-native",
  "standard-navigation",
  "yocto-queue",
];

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    `^${pattern.replace("*", "(.*)")}$`,
    `<rootDir>/${target.replace("*", "$$1")}`,
  ]),
);

// Metro loads this component's source. Its prebuilt CommonJS, which Jest picks, has no worklets.
moduleNameMapper["^react-native-gesture-handler/ReanimatedSwipeable$"] =
  "react-native-gesture-handler/src/components/ReanimatedSwipeable";

function createProject(platform, testExtensions) {
  const babelTransform = require(`jest-expo/${platform}/jest-preset`).transform["\\.[jt]sx?$"];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch: [`<rootDir>/tests/{src,dev/app}/**/*.test.${testExtensions}`],
    moduleNameMapper,
    // The preset's pattern omits .mjs, the only format that d3-scale publishes.
    transform: { "\\.mjs$": babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/tests/src/support/setup.ts"],
  };
}

// Screen tests (.tsx) run on both presets. Tests of platform-independent logic (.ts) run once.
module.exports = {
  projects: [createProject("ios", "{ts,tsx}"), createProject("android", "tsx")],
  maxWorkers: "100%",
  // The first screen test of a run also transpiles every route.
  testTimeout: 120_000,
};
