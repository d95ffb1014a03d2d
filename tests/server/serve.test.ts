import { getProviderEnvironment, startEntryProcess } from "@tests/server/support/entryProcess";
import { startLoopbackServer } from "@tests/server/support/loopbackProviderServer";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { execaNode } from "execa";
import { afterAll, expect, it } from "vitest";

const { databaseUrl } = await setUpTestDatabase();
const provider = await startLoopbackServer();
afterAll(() => provider.close());

const environment = { ...getProviderEnvironment(provider.origin), DATABASE_URL: databaseUrl };

it("exits with code 0 on SIGTERM after serving a request", async () => {
  const server = await startEntryProcess("server/serve.ts", environment);
  await fetch(`${server.firstLogEntry.url}/health`);

  expect(await server.stop("SIGTERM")).toBe(0);
});

it("exits with code 1 and one line for an invalid environment", async () => {
  const result = await execaNode("server/serve.ts", {
    nodeOptions: ["--import", "tsx"],
    env: { ...environment, DATABASE_URL: "photic" },
    reject: false,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: "Invalid environment. DATABASE_URL: must start with postgres://",
  });
});
