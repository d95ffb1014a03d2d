import { DATASETS } from "@server/sources/copernicus/datasets";
import { getProviderEnvironment } from "@tests/server/support/entryProcess";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { execaNode } from "execa";
import { expect, it } from "vitest";

const { databaseUrl } = await setUpTestDatabase();
const provider = await setUpLoopbackProvider();

function runIngest(commandLine: string) {
  return execaNode("server/ingest.ts", commandLine.split(" "), {
    nodeOptions: ["--import", "tsx"],
    env: { ...getProviderEnvironment(provider.origin), DATABASE_URL: databaseUrl },
    reject: false,
  });
}

it("reports its progress and exits with code 0", async () => {
  provider.putEtopoFile({ west: -45, north: 45 }, () => -4000);

  const { exitCode, stdout } = await runIngest("--layer bathy --bbox -44,40,-43,41");

  expect(stdout).toContain("[1/1] bathy block -45,0,0,45: done");
  expect(exitCode).toBe(0);
});

it("continues after a failed day and exits with code 1", async () => {
  await provider.putDataset(DATASETS.secchi, { "2025-03-01": [() => NaN] });

  const { exitCode, stderr } = await runIngest("--layer vis --from 2025-03-01 --to 2025-03-02");

  expect(stderr).toMatch(/2025-03-01: failed: .*no valid cell.*\n.*2025-03-02: pending/);
  expect(exitCode).toBe(1);
});
