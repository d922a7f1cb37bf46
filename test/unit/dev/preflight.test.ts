import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { assertPortsAreFree, assertPrerequisites } from "@/dev/stack/preflight";

test("a busy port is reported with its number and purpose", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;

  await expect(assertPortsAreFree("127.0.0.1", { app: port })).rejects.toThrow(
    `Port ${port} (app) is in use`,
  );
});

test("missing Java is reported by name", () => {
  vi.stubEnv("PATH", "/nonexistent");
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(assertPrerequisites).toThrow("Java was not found");
});
