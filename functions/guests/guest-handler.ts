import { readFileSync } from "node:fs";
import type { onRequest, Request as FunctionRequest } from "firebase-functions/https";
import { getClientAddress } from "../security/client-address";
import type { FunctionServices } from "../services";
import { createGuestApp } from "./guest-app";

/** Reads a file that `scripts/bundle-functions.ts` writes beside the Functions bundle. */
function readBundledAsset(fileName: string): string {
  return readFileSync(new URL(fileName, import.meta.url), "utf8");
}

function createFetchRequest({ url, method, headers, rawBody }: FunctionRequest): Request {
  // Depending on the host that routed the request, `url` may start with the Function's name.
  const path = url.replace(/^\/guest(?=\/)/, "");
  return new Request(`http://localhost${path}`, {
    method,
    headers: Object.entries(headers).map(([name, value]): [string, string] => [name, String(value)]),
    body: method === "POST" ? new Uint8Array(rawBody) : null,
  });
}

/** Adapts the Express interface of Cloud Functions to the Fetch interface of the guest app. */
export function createGuestHandler(services: FunctionServices): Parameters<typeof onRequest>[0] {
  const assets = {
    script: readBundledAsset("guest-script.js"),
    styles: readBundledAsset("guest-styles.css"),
  };
  const app = createGuestApp(services, assets);
  return async (request, response) => {
    const appResponse = await app.fetch(createFetchRequest(request), {
      ipAddress: getClientAddress(request),
    });
    const body = Buffer.from(await appResponse.arrayBuffer());
    appResponse.headers.forEach((value, name) => response.setHeader(name, value));
    response.status(appResponse.status).send(body);
  };
}
