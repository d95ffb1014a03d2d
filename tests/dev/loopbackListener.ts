import { once } from "node:events";
import { createServer } from "node:net";

/** Occupies a free TCP port. */
export async function listenOnLoopback() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  return { server, port: server.address().port, close: () => once(server.close(), "close") };
}
