import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { execa } from "execa";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import createAppConfig from "../app.config";

describe("the server address", () => {
  function createConfig(nodeEnv, serverUrl) {
    vi.stubEnv("NODE_ENV", nodeEnv);
    vi.stubEnv("PHOTIC_SERVER_URL", serverUrl);
    return createAppConfig({ config: {} });
  }

  afterEach(() => vi.unstubAllEnvs());

  it("is embedded in a production build", () => {
    const config = createConfig("production", "https://photic.example");

    expect(config.extra.serverUrl).toBe("https://photic.example");
  });

  it.each([undefined, "", "http://photic.example", "photic.example", "https://"])(
    "fails a production build when it is %j",
    (serverUrl) => {
      expect(() => createConfig("production", serverUrl)).toThrow(
        "PHOTIC_SERVER_URL must be the server's https:// address in a production build",
      );
    },
  );

  it("can use HTTP in a debug build", () => {
    const config = createConfig("development", "http://localhost:3000");

    expect(config.extra.serverUrl).toBe("http://localhost:3000");
  });
});

describe("the projects from expo prebuild", () => {
  const INPUT_PATHS = ["app.json", "app.config.ts", "package.json", "plugins", "assets/icons"];
  const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
  const INFO_PLIST_PATH = "ios/Photic/Info.plist";
  let projectDirectory;

  const readOutput = (path) => readFile(join(projectDirectory, path), "utf8");

  async function findMatches(path, pattern) {
    return Array.from((await readOutput(path)).matchAll(pattern), ([, group]) => group);
  }

  beforeAll(async () => {
    projectDirectory = await mkdtemp(join(tmpdir(), "photic-prebuild-"));
    for (const path of INPUT_PATHS) {
      await cp(path, join(projectDirectory, path), { recursive: true });
    }
    await symlink(resolve("node_modules"), join(projectDirectory, "node_modules"));
    await execa("expo", ["prebuild", "--no-install"], {
      cwd: projectDirectory,
      preferLocal: true,
      env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
  }, 180_000);

  afterAll(() => rm(projectDirectory, { recursive: true }));

  it("request only location, network and vibration on Android", async () => {
    expect(await findMatches(MANIFEST_PATH, /"android\.permission\.(\w+)"\/>/g)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  it("request no background location on iOS", async () => {
    expect(await findMatches(INFO_PLIST_PATH, /NSLocation(\w+)UsageDescription/g)).toEqual([
      "WhenInUse",
    ]);
  });

  it.each([
    [MANIFEST_PATH, '<data android:scheme="photic"/>'],
    [INFO_PLIST_PATH, "<string>photic</string>"],
  ])("register the URL scheme in %s", async (path, expectedXml) => {
    expect(await readOutput(path)).toContain(expectedXml);
  });

  it("raise the AsyncStorage limit on Android", async () => {
    expect(await readOutput("android/gradle.properties")).toContain(
      "AsyncStorage_db_size_in_MB=128",
    );
  });

  it.each(["fullBackupContent", "dataExtractionRules"])(
    "restrict Android's %s to the database",
    async (attribute) => {
      const [resourceName] = await findMatches(
        MANIFEST_PATH,
        new RegExp(`${attribute}="@(.+?)"`, "g"),
      );

      const domains = await findMatches(
        `android/app/src/main/res/${resourceName}.xml`,
        /<include domain="(\w+)"/g,
      );

      expect(domains).toEqual(["database"]);
    },
  );

  it("include AsyncStorage in iOS backups", async () => {
    expect(await readOutput(INFO_PLIST_PATH)).toMatch(
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    );
  });
});
