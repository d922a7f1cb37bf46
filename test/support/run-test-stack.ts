import { waitForShutdownSignal } from "@/dev/stack/shutdown-signal";
import { startStack } from "@/dev/stack/start-stack";
import { TEST_PORT_OFFSET } from "./test-stack";

async function runTestStack() {
  const shutdownSignal = waitForShutdownSignal();
  const { stopStack } = await startStack({ portOffset: TEST_PORT_OFFSET, watchesFunctions: true });
  console.log(`The test stack is ready (pid ${process.pid}). Test runs reuse it until it stops.`);
  await shutdownSignal;
  await stopStack();
}

void runTestStack();
