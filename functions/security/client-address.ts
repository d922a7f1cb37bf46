import type { Request } from "firebase-functions/https";

/** Google's front end appends the client's address to `X-Forwarded-For`. Earlier entries are client-supplied. */
export function getClientAddress(request: Request): string {
  return (
    request.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? request.socket.remoteAddress ?? "unknown"
  );
}
