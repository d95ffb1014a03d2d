import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { getProviderConfig } from "./loopbackProvider";

/** Runs a TypeScript entry point and resolves when it has written its first JSON log line. */
export async function startEntryProcess(entryPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once("line", resolve);
    child.once("exit", (code) => reject(new Error(`${entryPath} exited with code ${code}`)));
  });

  return {
    firstLogEntry: JSON.parse(firstLine),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

/** Points all three provider clients at `origin`, so that no process can reach a live provider. */
export function getProviderEnvironment(origin: string) {
  const config = getProviderConfig(origin);
  return {
    COPERNICUS_CONFIG_URL: config.copernicusConfigUrl,
    GIBS_BASE_URL: config.gibsBaseUrl,
    ETOPO_BASE_URL: config.etopoBaseUrl,
  };
}
