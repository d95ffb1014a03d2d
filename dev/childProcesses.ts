import { execaNode, type Options } from "execa";
import { PROJECT_DIRECTORY } from "../scripts/assets/assetPaths";
import { SetupError } from "./setupError";

const FORCE_KILL_DELAY_MS = 3000;

interface ChildProcesses {
  /** Runs a script in this terminal. Resolves when it exits with code 0, and otherwise rejects. */
  runScript(scriptPath: string, scriptArguments: string[], env?: Options["env"]): Promise<void>;
  /** Resolves when every child has exited. */
  stopAll(): Promise<void>;
}

export function createChildProcesses(): ChildProcesses {
  const cancellation = new AbortController();
  const children: Promise<unknown>[] = [];

  return {
    async runScript(scriptPath, scriptArguments, env) {
      const child = execaNode(scriptPath, scriptArguments, {
        nodeOptions: scriptPath.endsWith(".ts") ? ["--import", "tsx"] : [],
        cwd: PROJECT_DIRECTORY,
        env,
        stdio: "inherit",
        cancelSignal: cancellation.signal,
        forceKillAfterDelay: FORCE_KILL_DELAY_MS,
        reject: false,
      });
      children.push(child);
      const { failed, exitCode, signal } = await child;
      if (failed) {
        throw new SetupError(`${scriptPath} ended with ${signal ?? `exit code ${exitCode}`}.`);
      }
    },
    async stopAll() {
      cancellation.abort();
      await Promise.all(children);
    },
  };
}
