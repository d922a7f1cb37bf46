import { spawn } from "node:child_process";
import { once } from "node:events";
import { waitForShutdownSignal } from "@/dev/stack/shutdown-signal";
import { ensureTestStacks } from "./ensure-test-stacks";

async function runScripts(scriptNames: string[]) {
  for (const scriptName of scriptNames) {
    const [exitCode] = await once(spawn("npm", ["run", scriptName], { stdio: "inherit" }), "exit");
    if (exitCode !== 0) return exitCode ?? 1;
  }
  return 0;
}

/** Serves the test stacks while the npm scripts named as arguments run, or until a signal if there are none. */
async function runTestStack(scriptNames: string[]) {
  const shutdownSignal = waitForShutdownSignal();
  const stopStacks = await ensureTestStacks({ watchesFunctions: scriptNames.length === 0 });
  if (scriptNames.length > 0) {
    process.exitCode = await runScripts(scriptNames);
  } else {
    console.log(
      `The test stacks are ready (pid ${process.pid}). Test runs reuse them until this process ends.`,
    );
    await shutdownSignal;
  }
  await stopStacks();
}

void runTestStack(process.argv.slice(2));
