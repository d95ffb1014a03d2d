import { z } from "zod";
import type { BodyParser, HttpClient } from "../httpClient";

const CLIENT_NAME = "photic";

/** The object store answers 403 for a key that does not exist. */
const ABSENT_STATUSES = [403, 404];

export interface CopernicusClient {
  configUrl: string;
  downloadJson<Document>(url: string, schema: z.ZodType<Document>): Promise<Document>;
  /** Resolves to undefined when the object does not exist. */
  downloadIfPresent<Body>(url: string, parseBody: BodyParser<Body>): Promise<Body | undefined>;
}

export function createJsonParser<Document>(schema: z.ZodType<Document>): BodyParser<Document> {
  return (bytes) => {
    const result = schema.safeParse(JSON.parse(bytes.toString()));
    if (!result.success) throw new Error(`unexpected document: ${z.prettifyError(result.error)}`);
    return result.data;
  };
}

/** Requests are unsigned. The query identifies the application and the operator's account. */
export function createCopernicusClient(
  httpClient: HttpClient,
  configUrl: string,
  username?: string,
): CopernicusClient {
  function addClientQuery(url: string): string {
    const requestUrl = new URL(url);
    requestUrl.searchParams.set("x-cop-client", CLIENT_NAME);
    if (username) requestUrl.searchParams.set("x-cop-user", username);
    return requestUrl.href;
  }

  return {
    configUrl,
    downloadJson: (url, schema) =>
      httpClient.download(addClientQuery(url), createJsonParser(schema)),
    downloadIfPresent: (url, parseBody) =>
      httpClient.download(addClientQuery(url), parseBody, ABSENT_STATUSES),
  };
}
