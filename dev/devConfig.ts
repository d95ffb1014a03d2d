import { once } from "node:events";
import { createServer } from "node:net";
import { parseConfig, type Config } from "@server/config";
import { describeError } from "@server/describeError";
import { SetupError } from "./setupError";

const LOOPBACK_HOST_PATTERN = /^(localhost|::1|127(\.\d+){3})$/;
const DEFAULT_METRO_PORT = 8081;

export type DataMode = "sample" | "live";

type Environment = Record<string, string | undefined>;

interface MetroConfig {
  port: number;
  cliArguments: string[];
  environment: Environment;
}

/** The API listens on the local network, so that a phone reaches it, except in CI. */
export function getApiConfig(environment: Environment, databaseUrl: string): Config {
  return parseConfig({
    ...environment,
    DATABASE_URL: databaseUrl,
    HOST: environment.HOST || (environment.CI ? "127.0.0.1" : "0.0.0.0"),
    // A line per request would scroll the QR code away.
    LOG_LEVEL: environment.LOG_LEVEL || "warn",
  });
}

export function getMetroConfig(
  environment: Environment,
  api: Pick<Config, "host" | "port">,
  dataMode: DataMode,
): MetroConfig {
  const port = Number(environment.RCT_METRO_PORT || DEFAULT_METRO_PORT);
  const isLoopbackOnly = Boolean(environment.CI) || LOOPBACK_HOST_PATTERN.test(api.host);
  return {
    port,
    cliArguments: [
      "start",
      "dev/app",
      "--port",
      String(port),
      isLoopbackOnly ? "--localhost" : "--lan",
    ],
    environment: {
      EXPO_PUBLIC_API_PORT: String(api.port),
      EXPO_PUBLIC_DATA_MODE: dataMode,
      // Photic uses no Expo service, and Expo's CLI can fail when it cannot reach them.
      EXPO_OFFLINE: environment.EXPO_OFFLINE || "1",
      EXPO_NO_TELEMETRY: "1",
      // Unless it is headless, the CLI announces itself on the local network.
      ...(isLoopbackOnly && { EXPO_UNSTABLE_HEADLESS: "1" }),
    },
  };
}

/** `variableName` is the environment variable that sets `port`. */
export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    const isInUse = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
    throw new SetupError(
      isInUse
        ? `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`
        : `Cannot listen on ${host} with ${variableName}=${port}: ${describeError(error)}`,
    );
  }
  await once(server.close(), "close");
}
