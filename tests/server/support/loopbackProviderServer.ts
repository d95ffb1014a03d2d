import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

/** Answers a request in place of the stored `body`. */
type Fault = (response: ServerResponse, body: Buffer) => void;

export function createStatusFault(status: number): Fault {
  return (response) => response.writeHead(status, { "content-type": "text/html" }).end("<html>");
}

export const FAULTS = {
  timeout: () => {},
  htmlBody: createStatusFault(200),
  truncatedBody: (response, body) => response.end(body.subarray(0, -8)),
  closedConnection: (response, body) => {
    response.writeHead(200, { "content-length": body.length });
    response.write(body.subarray(0, 1), () => response.destroy());
  },
} satisfies Record<string, Fault>;

/** An object store on loopback, with fault injection. A missing path answers 403. */
export async function startLoopbackServer() {
  const files = new Map<string, Uint8Array | string>();
  const requests: { url: URL; userAgent?: string }[] = [];
  let injectedFaults: { pathPattern: RegExp; fault: Fault; remainingCount: number }[] = [];

  const server = createServer((request, response) => {
    const url = new URL(origin + request.url);
    requests.push({ url, userAgent: request.headers["user-agent"] });

    const file = files.get(url.pathname);
    const injectedFault = injectedFaults.find(
      ({ pathPattern, remainingCount }) => remainingCount > 0 && pathPattern.test(url.pathname),
    );
    if (injectedFault) {
      injectedFault.remainingCount -= 1;
      injectedFault.fault(response, Buffer.from(file ?? ""));
    } else {
      response.writeHead(file === undefined ? 403 : 200).end(file);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    files,
    injectFault(pathPattern: RegExp, fault: Fault, requestCount = Infinity) {
      injectedFaults.push({ pathPattern, fault, remainingCount: requestCount });
    },
    clearFaults() {
      injectedFaults = [];
    },
    listRequests: (pathPattern: RegExp) =>
      requests.filter(({ url }) => pathPattern.test(url.pathname)),
    reset() {
      files.clear();
      requests.length = 0;
      injectedFaults = [];
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
