import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";

export function assertPrerequisites(): void {
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java was not found on PATH. The Firestore emulator needs Java 17 or later.");
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new Error(
      "The Firebase CLI was not found on PATH. Install it with: npm install -g firebase-tools@14",
    );
  }
}

export async function assertPortsAreFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, "listening").catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that is listening on it.`);
    });
    await once(server.close(), "close");
  }
}
