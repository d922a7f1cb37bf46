import type { RequestBodies } from "../guest-protocol";
import { getMessage } from "./dom.web";

const REQUEST_TIMEOUT_MS = 20_000;

/** The server refused the request, so it had no effect. After any other error, the outcome is unknown. */
export class RequestRejectedError extends Error {}

async function sendRequest(path: string, options: RequestInit): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${location.pathname}${path}${location.search}`, {
      ...options,
      headers: { Accept: "text/html, application/json", "Content-Type": "application/json" },
      signal: controller.signal,
    });
    if (response.ok) return await response.text();
    // The token has been renewed. Reloading shows the page that explains it.
    if (response.status === 404) location.reload();
    if (response.status >= 500) throw new Error(`Request failed with HTTP status ${response.status}`);
    const { message }: { message: string } = await response.json();
    throw new RequestRejectedError(message);
  } catch (error) {
    throw error instanceof RequestRejectedError ? error : new Error(getMessage("unreachable"));
  } finally {
    clearTimeout(timer);
  }
}

/** `path` is relative to the guest link. */
export function fetchHtml(path: string): Promise<string> {
  return sendRequest(path, { method: "GET" });
}

export function postJson<Endpoint extends keyof RequestBodies>(
  endpoint: Endpoint,
  body: RequestBodies[Endpoint],
): Promise<string> {
  return sendRequest(`/${endpoint}`, { method: "POST", body: JSON.stringify(body) });
}
