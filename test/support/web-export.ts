import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { getRequestListener } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";

export async function runExpoExport(exportArguments: string[]) {
  // By default Metro leaves a core unused.
  const workerArguments = ["--max-workers", String(availableParallelism())];
  await promisify(execFile)("npx", ["expo", "export", ...workerArguments, ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Builds the web export of the Expo project in `projectDirectory`, and returns its directory. */
export async function buildWebExport(projectDirectory: string, exportArguments: string[] = []) {
  const outputDirectory = path.join(ROOT_DIRECTORY, projectDirectory, "dist");
  if (process.env.PAROSA_REUSE_EXPORT) return outputDirectory;
  await runExpoExport([
    ...exportArguments,
    "--platform",
    "web",
    "--output-dir",
    outputDirectory,
    projectDirectory,
  ]);
  return outputDirectory;
}

/** Serves a single-page app. Resolves with the teardown function. */
export async function serveWebExport(directory: string, port: number) {
  const app = new Hono()
    .use(async (context, next) => {
      await next();
      const hasHashedName = /^\/(_expo|assets)\//.test(context.req.path);
      if (hasHashedName) context.header("Cache-Control", "public, max-age=31536000, immutable");
    })
    .use(serveStatic({ root: directory }))
    .use(serveStatic({ root: directory, path: "index.html" }));
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(
    port,
    "127.0.0.1",
  );
  await once(server, "listening");
  return () => server.close().closeAllConnections();
}
