import { ensureTestStack } from "../support/ensure-test-stack";
import { testPorts } from "../support/test-stack";
import { buildWebExport, serveWebExport } from "../support/web-export";

export default async function setUpJourneys() {
  const exportDirectory = await buildWebExport();
  const stopStack = await ensureTestStack();
  const stopWebServer = await serveWebExport(exportDirectory, testPorts.app);
  return async () => {
    stopWebServer();
    await stopStack();
  };
}
