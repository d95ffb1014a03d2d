import { createTemporaryDatabase } from "@dev/database";
import { createDevServer } from "@dev/devServer";
import { publishSampleData } from "@dev/sampleData";
import { createSampleSources } from "@dev/sources/sampleSources";

/** Serves the real API on a loopback port, from a temporary database of sample data. */
export async function serveSampleData(maxZooms, selection) {
  const temporaryDatabase = await createTemporaryDatabase();
  const sources = createSampleSources(maxZooms);
  const { server, database } = await createDevServer(temporaryDatabase.url, sources);
  await publishSampleData({ database, sources, selection });
  return {
    database,
    sources,
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    close: () => server.close().then(temporaryDatabase.drop),
  };
}
