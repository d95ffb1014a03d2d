import pRetry, { AbortError } from "p-retry";
import { describeError } from "@server/describeError";

// Some NOAA hosts refuse Node's default User-Agent.
const USER_AGENT = "Photic/1.0";
const RETRYABLE_STATUSES = [408, 429, 500, 502, 503, 504];

export interface HttpClientOptions {
  /** Applies to each attempt, including its body. */
  timeoutMs?: number;
  retryCount?: number;
  /** The least delay before the first retry. It doubles for each later one. */
  retryDelayMs?: number;
}

/** Throws when `bytes` is incomplete or malformed. The request is then retried. */
export type BodyParser<Body> = (bytes: Buffer<ArrayBuffer>) => Body | Promise<Body>;

export interface HttpClient {
  /** Rejects for every status other than 200. */
  download<Body>(url: string, parseBody: BodyParser<Body>): Promise<Body>;
  /** Resolves to undefined for a status in `absentStatuses`. */
  download<Body>(
    url: string,
    parseBody: BodyParser<Body>,
    absentStatuses: number[],
  ): Promise<Body | undefined>;
}

async function fetchBytes(url: string, timeoutMs: number, absentStatuses: number[]) {
  const response = await fetch(url, {
    headers: { "user-agent": USER_AGENT },
    signal: AbortSignal.timeout(timeoutMs),
  });
  // An error body is read as well, so that the connection can be reused.
  const bytes = Buffer.from(await response.arrayBuffer());

  if (absentStatuses.includes(response.status)) return undefined;
  if (response.status !== 200) {
    const error = new Error(`HTTP ${response.status}`);
    throw RETRYABLE_STATUSES.includes(response.status) ? error : new AbortError(error);
  }
  if (response.headers.get("content-type")?.startsWith("text/html")) {
    throw new Error("HTTP 200 with an HTML body");
  }
  return bytes;
}

export function createHttpClient(options: HttpClientOptions = {}): HttpClient {
  const { timeoutMs = 60_000, retryCount = 4, retryDelayMs = 1000 } = options;
  const retryOptions = { retries: retryCount, minTimeout: retryDelayMs, randomize: true };

  return {
    async download<Body>(url: string, parseBody: BodyParser<Body>, absentStatuses: number[] = []) {
      try {
        return await pRetry(async () => {
          const bytes = await fetchBytes(url, timeoutMs, absentStatuses);
          return bytes && parseBody(bytes);
        }, retryOptions);
      } catch (error) {
        // The query holds the operator's user name, and `GET /health` publishes this message.
        const { origin, pathname } = new URL(url);
        throw new Error(`GET ${origin}${pathname} failed: ${describeError(error)}`);
      }
    },
  };
}
