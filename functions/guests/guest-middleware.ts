import { createHash } from "node:crypto";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { secureHeaders } from "hono/secure-headers";
import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS, type Clock } from "@/core/common/time";
import { findGuestLink } from "@/core/guests/rules/guest-link";
import { qrTokenSchema } from "@/core/tables/models/table.model";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import { ExpiringCache } from "./expiring-cache";
import type { GuestEnv, PageAssets } from "./guest-context";
import { getTranslator } from "./guest-i18n";
import type { GuestMenuCache } from "./guest-menu-cache";

/** Per instance. It leaves room for a full restaurant behind one Wi-Fi address. */
export const MAX_REQUESTS_PER_MINUTE = 3000;
export const MAX_BODY_BYTES = 64 * 1024;
const MAX_TRACKED_ADDRESSES = 10_000;

const linkParamsSchema = z.object({ restaurantId: idSchema, token: qrTokenSchema });

function getCspHash(source: string): string {
  return `'sha256-${createHash("sha256").update(source).digest("base64")}'`;
}

/** Allows only the page's own inline script and styles, and requests to its own origin. */
export function setSecurityHeaders({ script, styles }: PageAssets): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      scriptSrc: [getCspHash(script)],
      styleSrc: [getCspHash(styles)],
      imgSrc: ["'self'", "data:"],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

export function limitBodySize(): MiddlewareHandler {
  return bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: () => {
      throw new RejectionError("common.payloadTooLarge");
    },
  });
}

/** Counts in memory, because a Firestore write per request would cost more than the request. */
export function limitRequestRate(clock: Clock): MiddlewareHandler<GuestEnv> {
  const counters = new ExpiringCache<{ count: number }>(clock, {
    ttlMs: MINUTE_MS,
    maxEntries: MAX_TRACKED_ADDRESSES,
  });
  return async (context, next) => {
    const counter = counters.getOrCreate(context.env.ipAddress, () => ({ count: 0 }));
    counter.count += 1;
    if (counter.count > MAX_REQUESTS_PER_MINUTE)
      throw new RejectionError("common.rateLimited", { minutes: 1 });
    await next();
  };
}

/** Sets the `guest` variable. The token is never cached, so renewing it ends the old link at once. */
export function resolveGuestLink(
  services: FunctionServices,
  menuCache: GuestMenuCache,
): MiddlewareHandler<GuestEnv> {
  return async (context, next) => {
    const { data: params } = linkParamsSchema.safeParse(context.req.param());
    if (!params) throw new RejectionError("guests.linkEnded");
    const link = await runTransaction(services, params.restaurantId, (transaction) =>
      findGuestLink(transaction, params.token),
    );
    if (!link) throw new RejectionError("guests.linkEnded");
    const language = context.get("language");
    const menu = await menuCache.getMenu(params.restaurantId);
    context.set("guest", { ...link, menu, language, t: getTranslator(language) });
    await next();
  };
}
