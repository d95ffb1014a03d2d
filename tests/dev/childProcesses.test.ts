import { once } from "node:events";
import { join } from "node:path";
import { createChildProcesses } from "@dev/childProcesses";
import { expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "./loopbackListener";

const CHILD_SCRIPT_PATH = join(import.meta.dirname, "controlledChild.js");

async function startChild(children) {
  const { server, port, close } = await listenOnLoopback();
  onTestFinished(close);
  const exitError = children.runScript(CHILD_SCRIPT_PATH, [String(port)]).catch((error) => error);
  const [socket] = await once(server, "connection");
  const [pidText] = await once(socket, "data");
  return { socket, pid: Number(pidText), exitError };
}

it("rejects with the exit code of a child that fails", async () => {
  const { socket, exitError } = await startChild(createChildProcesses());

  socket.end("3");

  expect((await exitError).message).toBe(`${CHILD_SCRIPT_PATH} ended with exit code 3.`);
});

it("leaves no child running after stopAll", async () => {
  const children = createChildProcesses();
  const startedChildren = [await startChild(children), await startChild(children)];

  await children.stopAll();

  for (const { pid } of startedChildren) expect(() => process.kill(pid, 0)).toThrow("ESRCH");
});
