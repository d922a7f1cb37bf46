import path from "node:path";
import { range } from "es-toolkit";
import { bundleFunctions, ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { startDevServer } from "../server/dev-server";
import { getFunctionsUrl, getStackPorts, type StackPorts } from "../stack-address";
import { createDevServices, type DevServices } from "./dev-services";
import { MAX_CONCURRENT_CALLS, startEmulators } from "./emulators";
import { assertPortsAreFree, assertPrerequisites } from "./preflight";

const WARM_PROCESS_COUNTS = { executeCommands: MAX_CONCURRENT_CALLS, callProcedure: 1 };

interface StackOptions {
  portOffset: number;
  host?: string;
  functionsEntry?: string;
  dataDirectory?: string;
  /** Rebuilds the Functions when their source changes. */
  watchesFunctions?: boolean;
}

export interface Stack {
  ports: StackPorts;
  services: DevServices;
  stopStack(): Promise<void>;
}

async function warmFunctions(ports: StackPorts): Promise<void> {
  const requests = Object.entries(WARM_PROCESS_COUNTS).flatMap(([name, processCount]) =>
    range(processCount).map(() =>
      fetch(`${getFunctionsUrl("127.0.0.1", ports)}/${name}`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ data: {} }),
      }),
    ),
  );
  await Promise.all(requests);
}

/** Starts the emulators with the dev Functions entry, and the dev server with its mail inbox and fakes. */
export async function startStack({
  portOffset,
  host = "127.0.0.1",
  functionsEntry = "dev/functions-entry.ts",
  dataDirectory,
  watchesFunctions,
}: StackOptions): Promise<Stack> {
  const ports = getStackPorts(portOffset);
  assertPrerequisites();
  await assertPortsAreFree(host, ports);

  // The emulator does not reload Functions whose path contains a dot directory.
  const stackDirectory = path.join(ROOT_DIRECTORY, "tmp", `stack-${ports.app}`);
  const services = createDevServices(portOffset);
  services.clock.setTime(null);
  const cleanups: (() => unknown)[] = [() => services.firestore.terminate()];
  const stopStack = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0)) await cleanup();
  };
  try {
    const buildContext = await bundleFunctions(functionsEntry, path.join(stackDirectory, "functions"));
    cleanups.push(() => buildContext.dispose());
    if (watchesFunctions) await buildContext.watch();
    cleanups.push(await startDevServer(host, ports, services));
    cleanups.push(await startEmulators({ host, portOffset, stackDirectory, dataDirectory }));
    await warmFunctions(ports);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return { ports, services, stopStack };
}
