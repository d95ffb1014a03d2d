import { DATASETS } from "@server/sources/copernicus/datasets";
import { getProviderEnvironment } from "@tests/server/support/entryProcess";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { execaNode } from "execa";
import { beforeAll, describe, expect, it } from "vitest";

const { databaseUrl } = await setUpTestDatabase();
const provider = await setUpLoopbackProvider();

function runIngest(commandLine: string) {
  return execaNode("server/ingest.ts", commandLine.split(" "), {
    nodeOptions: ["--import", "tsx"],
    env: { ...getProviderEnvironment(provider.origin), DATABASE_URL: databaseUrl },
    reject: false,
  });
}

describe("a successful import", () => {
  let result;
  beforeAll(async () => {
    provider.putEtopoFile({ west: -45, north: 45 }, () => -4000);
    result = await runIngest("--layer bathy --bbox -44,40,-43,41");
  });

  it("reports its progress", () => {
    expect(result.stdout).toContain("[1/1] bathy block -45,0,0,45: done");
  });

  it("exits with code 0", () => {
    expect(result.exitCode).toBe(0);
  });
});

describe("a range with a failed day", () => {
  let result;
  beforeAll(async () => {
    await provider.putDataset(DATASETS.secchi, { "2025-03-01": [() => NaN] });
    result = await runIngest("--layer vis --from 2025-03-01 --to 2025-03-02");
  });

  it("continues with the next day", () => {
    expect(result.stderr).toMatch(/2025-03-01: failed: .*no valid cell.*\n.*2025-03-02: pending/);
  });

  it("exits with code 1", () => {
    expect(result.exitCode).toBe(1);
  });
});
