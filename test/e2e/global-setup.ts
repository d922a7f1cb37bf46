import { getStackPorts } from "@/dev/stack-address";
import { ensureTestStacks } from "../support/ensure-test-stacks";
import { WORKER_PORT_OFFSETS } from "../support/test-stack";
import { buildWebExport, serveWebExport } from "../support/web-export";

export default async function setUpJourneys() {
  // Minifying would double the time of a first build, and hide the names in a failure's stack trace.
  const exportDirectory = await buildWebExport("dev", ["--no-minify"]);
  const stopStacks = await ensureTestStacks();
  const webServerStoppers = await Promise.all(
    WORKER_PORT_OFFSETS.map((portOffset) => serveWebExport(exportDirectory, getStackPorts(portOffset).app)),
  );
  return async () => {
    for (const stopWebServer of webServerStoppers) stopWebServer();
    await stopStacks();
  };
}
