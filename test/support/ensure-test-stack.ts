import { startStack } from "@/dev/stack/start-stack";
import { devServerUrl, TEST_PORT_OFFSET } from "./test-stack";

/** Starts the test stack, unless `npm run test:stack` is serving it. Resolves with the teardown function. */
export async function ensureTestStack() {
  const isRunning = await fetch(devServerUrl).then(
    ({ ok }) => ok,
    () => false,
  );
  if (isRunning) return async () => undefined;
  const { stopStack } = await startStack({ portOffset: TEST_PORT_OFFSET });
  return stopStack;
}
