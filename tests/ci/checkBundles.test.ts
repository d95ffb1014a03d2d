import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execaNode } from "execa";
import { expect, it, onTestFinished } from "vitest";

const PRODUCTION_MODULE_PATHS = ["/index.tsx", "/src/App.tsx", "/node_modules/library/dev/log.js"];

function checkExport(androidModulePaths) {
  const exportDirectory = mkdtempSync(join(tmpdir(), "photic-export-"));
  onTestFinished(() => rmSync(exportDirectory, { recursive: true }));
  const files = {
    "metadata.json": {
      fileMetadata: { ios: { bundle: "ios.js" }, android: { bundle: "android.js" } },
    },
    "ios.js.map": { sources: PRODUCTION_MODULE_PATHS },
    "android.js.map": { sources: androidModulePaths },
  };
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(join(exportDirectory, fileName), JSON.stringify(content));
  }
  return execaNode(".ci/checkBundles.js", [exportDirectory], { nodeOptions: [], reject: false });
}

it("accepts bundles without a module from dev/", async () => {
  expect((await checkExport(PRODUCTION_MODULE_PATHS)).exitCode).toBe(0);
});

it("names a module from dev/ in a bundle", async () => {
  expect(await checkExport(["/index.tsx", "/dev/app/index.tsx"])).toMatchObject({
    exitCode: 1,
    stderr: "The android bundle contains /dev/app/index.tsx",
  });
});

it("rejects a source map whose paths have an unknown format", async () => {
  expect(await checkExport(["file:///photic/index.tsx"])).toMatchObject({
    exitCode: 1,
    stderr: "The android bundle does not list /index.tsx",
  });
});
