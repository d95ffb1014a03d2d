import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { openDatabase } from "@server/database/connection";
import { onTestFinished } from "vitest";
import { silentLogger } from "./loggers";

/** Opens the database through a loopback TCP proxy, on which a test can simulate a restart. */
export async function openProxiedDatabase(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets: Socket[] = [];
  let isAccepting = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAccepting) return socket.destroy();
    clientSockets.push(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const database = await openDatabase(proxyUrl.href, silentLogger);
  onTestFinished(async () => {
    await database.destroy();
    proxy.close();
  });

  return {
    database,
    databaseUrl: proxyUrl.href,
    /** Closes every connection and refuses new ones. */
    startOutage() {
      isAccepting = false;
      for (const socket of clientSockets) socket.destroy();
    },
    endOutage() {
      isAccepting = true;
    },
  };
}
