import { waitForShutdownSignal } from "@/dev/stack/shutdown-signal";
import { ensureTestStacks } from "./ensure-test-stacks";

async function runTestStack() {
  const shutdownSignal = waitForShutdownSignal();
  const stopStacks = await ensureTestStacks({ watchesFunctions: true });
  console.log(
    `The test stacks are ready (pid ${process.pid}). Test runs reuse them until this process ends.`,
  );
  await shutdownSignal;
  await stopStacks();
}

void runTestStack();
