import { getStackPorts } from "@/dev/stack-address";
import { startStack } from "@/dev/stack/start-stack";
import { WORKER_PORT_OFFSETS } from "./test-stack";

async function ensureStack(portOffset: number, watchesFunctions: boolean) {
  const isRunning = await fetch(`http://127.0.0.1:${getStackPorts(portOffset).devServer}`).then(
    ({ ok }) => ok,
    () => false,
  );
  return isRunning ? null : startStack({ portOffset, watchesFunctions });
}

/** Starts each worker's stack, unless `npm run test:stack` is serving it. Resolves with the teardown function. */
export async function ensureTestStacks({ watchesFunctions = false } = {}) {
  // A test run is too short for the optimizing compiler of the Firestore emulator's JVM to repay its cost.
  process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";
  const stacks = await Promise.all(
    WORKER_PORT_OFFSETS.map((portOffset) => ensureStack(portOffset, watchesFunctions)),
  );
  return async () => {
    await Promise.all(stacks.map((stack) => stack?.stopStack()));
  };
}
