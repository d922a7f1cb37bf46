import { randomUUID } from "node:crypto";
import { Hono, type Context } from "hono";
import type { z } from "zod";
import { createDocumentQuery } from "@/core/common/query";
import { parseInput, RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import { guestOrderCollection } from "@/core/guests/models/guest-order.model";
import { placeGuestCall } from "@/core/guests/rules/place-guest-call";
import { placeGuestOrder, type GuestOrderRequest } from "@/core/guests/rules/place-guest-order";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import { runTransaction } from "../store/run-transaction";
import type { GuestContext, GuestEnv } from "./guest-context";
import { findDish, type GuestMenu } from "./guest-menu";
import type { GuestMenuCache } from "./guest-menu-cache";
import { callRequestSchema, cartRequestSchema, orderRequestSchema, type CartLine } from "./guest-protocol";
import { renderCartSheet } from "./views/cart-sheet";
import { renderDishSheet } from "./views/dish-sheet";

// Guests share the restaurant's Wi-Fi address, so these limits count per table token.
export const CALL_RATE_LIMIT: RateLimit = { name: "guestCalls", maxCount: 20, windowMs: 10 * MINUTE_MS };
export const ORDER_RATE_LIMIT: RateLimit = { name: "guestOrders", maxCount: 20, windowMs: 10 * MINUTE_MS };

export async function parseBody<Body>(context: Context, schema: z.ZodType<Body>): Promise<Body> {
  return parseInput(schema, await context.req.json().catch(() => null));
}

function getTableIdOrReject({ table }: GuestContext): string {
  if (!table) throw new RejectionError("guests.menuOnly");
  return table.id;
}

function resolveCartLine(menu: GuestMenu, line: CartLine): GuestOrderRequest["lines"][number] {
  const dish = findDish(menu, line.dishKey);
  if (!dish) throw new RejectionError("pos.soldOut", { name: line.name });
  return { itemId: dish.id, name: dish.name, qty: line.qty, selections: line.selections, note: line.note };
}

/** The endpoints for ordering and calling, relative to a guest link. */
export function createTableRoutes(services: FunctionServices, menuCache: GuestMenuCache): Hono<GuestEnv> {
  const routes = new Hono<GuestEnv>();
  const consumeTableLimit = (limit: RateLimit, { menu, token }: GuestContext): Promise<void> =>
    consumeRateLimit(services, limit, `${menu.restaurant.id}/${token}`);

  routes.get("/dishes/:dishKey", (context) => {
    const { guest } = context.var;
    const dish = findDish(guest.menu, context.req.param("dishKey"));
    if (!dish) throw new RejectionError("guests.dishUnavailable");
    return context.html(renderDishSheet(guest, dish));
  });

  routes.post("/cart", async (context) => {
    const { lines } = await parseBody(context, cartRequestSchema);
    return context.html(renderCartSheet(context.var.guest, lines));
  });

  routes.post("/calls", async (context) => {
    const { guest } = context.var;
    const tableId = getTableIdOrReject(guest);
    const { kind } = await parseBody(context, callRequestSchema);
    await consumeTableLimit(CALL_RATE_LIMIT, guest);
    const call = { id: randomUUID(), tableId, kind, createdAt: services.clock.getTime() };
    await runTransaction(services, guest.menu.restaurant.id, (transaction) =>
      placeGuestCall(transaction, call),
    );
    return context.body(null, 204);
  });

  routes.post("/orders", async (context) => {
    const { guest } = context.var;
    const tableId = getTableIdOrReject(guest);
    const restaurantId = guest.menu.restaurant.id;
    const body = await parseBody(context, orderRequestSchema);
    // A retry after a lost response must succeed, even past the rate limit or after a dish has sold out.
    const [storedOrder] = await readQuery(
      services,
      restaurantId,
      createDocumentQuery(guestOrderCollection, body.id),
    );
    if (storedOrder) return context.body(null, 204);

    await consumeTableLimit(ORDER_RATE_LIMIT, guest);
    const now = services.clock.getTime();
    try {
      const request = {
        ...body,
        tableId,
        lines: body.lines.map((line) => resolveCartLine(guest.menu, line)),
      };
      await runTransaction(services, restaurantId, (transaction) =>
        placeGuestOrder(transaction, request, { restaurantId, now }),
      );
    } catch (error) {
      // The cart was priced from the cached menu, so a rejection suggests that the cache is stale.
      menuCache.invalidateMenu(restaurantId);
      throw error;
    }
    return context.body(null, 204);
  });

  return routes;
}
