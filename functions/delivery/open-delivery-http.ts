import { z } from "zod";
import { SECOND_MS } from "@/core/common/time";
import type { LinkError } from "@/core/delivery/models/delivery-link.model";
import { computeSha256 } from "../security/hash";
import { PlatformError, type StoreCredentials } from "./delivery-platform";

const TOKEN_EXPIRY_MARGIN_MS = 30 * SECOND_MS;
const DEFAULT_TOKEN_LIFETIME_SECONDS = 3600;
const ERROR_KINDS: Record<number, LinkError> = {
  401: "invalidCredentials",
  403: "unknownStore",
  429: "rateLimited",
};

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number().catch(DEFAULT_TOKEN_LIFETIME_SECONDS),
});

export interface HttpResponse {
  path: string;
  status: number;
  headers: Headers;
  /** `undefined` if the body is not JSON. */
  body: unknown;
}

type SendRequest = (
  store: StoreCredentials,
  method: "GET" | "POST",
  path: string,
  body?: object,
) => Promise<HttpResponse>;

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(headers: Headers): number {
  const value = headers.get("retry-after") ?? "0";
  return (/^\d+$/.test(value) ? Number(value) * SECOND_MS : Date.parse(value) - Date.now()) || 0;
}

/** `errorKinds` overrides the meaning of a status for one endpoint. */
export function assertSuccess(
  { path, status, headers }: HttpResponse,
  errorKinds: Record<number, LinkError> = {},
): void {
  if (status < 300) return;
  const kind = errorKinds[status] ?? ERROR_KINDS[status] ?? "unavailable";
  throw new PlatformError(kind, `Delivery platform returned HTTP ${status} for ${path}`, {
    retryAfterMs: parseRetryAfterMs(headers),
  });
}

export function parseBody<Body>({ path, body }: HttpResponse, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  throw new PlatformError("invalidResponse", `Delivery platform sent an invalid body for ${path}`, {
    cause: parsed.error,
  });
}

function ignoreSyntaxError(error: Error): undefined {
  if (error.name !== "SyntaxError") throw error;
}

/** Returns a function that sends a request with the store's cached OAuth token, and renews it once on a 401. */
export function createRequestSender(baseUrl: string, timeoutMs: number): SendRequest {
  const tokens = new Map<string, { value: string; expiresAt: number }>();

  const fetchResponse = async (path: string, init: RequestInit): Promise<HttpResponse> => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      // A redirect could carry the credentials to another host.
      const response = await fetch(`${baseUrl}${path}`, { ...init, redirect: "error", signal });
      const body: unknown = await response.json().catch(ignoreSyntaxError);
      return { path, status: response.status, headers: response.headers, body };
    } catch (cause) {
      const kind = signal.aborted ? "timeout" : "unavailable";
      throw new PlatformError(kind, `Delivery platform did not respond to ${path}`, { cause });
    }
  };

  const requestToken = async (
    { clientId, clientSecret }: StoreCredentials,
    cacheKey: string,
  ): Promise<string> => {
    const form = { grant_type: "client_credentials", client_id: clientId, client_secret: clientSecret };
    const response = await fetchResponse("/oauth/token", { method: "POST", body: new URLSearchParams(form) });
    assertSuccess(response, { 400: "invalidCredentials", 403: "invalidCredentials" });
    const { access_token: value, expires_in: lifetimeSeconds } = parseBody(response, tokenSchema);
    tokens.set(cacheKey, {
      value,
      expiresAt: Date.now() + lifetimeSeconds * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS,
    });
    return value;
  };

  return async (store, method, path, body) => {
    const sendWithToken = (token: string): Promise<HttpResponse> =>
      fetchResponse(path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          "x-polling-merchants": store.storeId,
          ...(body && { "content-type": "application/json" }),
        },
        body: body && JSON.stringify(body),
      });
    const cacheKey = computeSha256(JSON.stringify([store.clientId, store.clientSecret]));
    const cachedToken = tokens.get(cacheKey);
    if (cachedToken && cachedToken.expiresAt > Date.now()) {
      const response = await sendWithToken(cachedToken.value);
      if (response.status !== 401) return response;
    }
    tokens.delete(cacheKey);
    return sendWithToken(await requestToken(store, cacheKey));
  };
}
