import { createTemporaryDatabase } from "@dev/database";
import { createDevServer } from "@dev/devServer";
import { publishSampleData } from "@dev/sampleData";

/** Serves the real API on a loopback port, from a temporary database of sample data. */
export async function serveSampleData(sources, selection) {
  const temporaryDatabase = await createTemporaryDatabase();
  const { server, database } = await createDevServer(temporaryDatabase.url, sources);
  await publishSampleData({ database, sources, selection });
  return {
    database,
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    close: () => server.close().then(temporaryDatabase.drop),
  };
}
