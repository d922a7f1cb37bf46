import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Hono, type Context } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { z } from "zod";
import { FAKE_CLIENT_SECRET, type FakeStore } from "./fake-delivery-store";

type StoreEnvironment = { Variables: { store: FakeStore } };

const acknowledgmentSchema = z
  .array(z.object({ id: z.uuid(), orderId: z.string(), eventType: z.string() }))
  .max(100);

const EVENT_TYPES_BY_ACTION = new Map([
  ["confirm", "CONFIRMED"],
  ["readyForPickup", "READY_FOR_PICKUP"],
  ["requestCancellation", "CANCELLATION_REQUESTED"],
]);

function sendError(context: Context, status: ContentfulStatusCode, title: string): Response {
  return context.json({ title, status }, status);
}

async function simulateFailure(context: Context, { failureMode }: FakeStore): Promise<Response | null> {
  switch (failureMode) {
    case "none":
      return null;
    case "429":
      context.header("retry-after", "30");
      return sendError(context, 429, "Too many requests");
    case "503":
      return sendError(context, 503, "Service unavailable");
    case "revoked":
      return sendError(context, 401, "Credentials revoked");
    case "timeout":
      await once(context.req.raw.signal, "abort");
      return sendError(context, 503, "The client closed the connection");
  }
}

function createOrderRoutes(stores: Map<string, FakeStore>): Hono<StoreEnvironment> {
  return new Hono<StoreEnvironment>()
    .use(async (context, next) => {
      const token = context.req.header("authorization")?.replace("Bearer ", "") ?? "";
      const store = [...stores.values()].find(({ tokens }) => tokens.includes(token));
      if (!store) return sendError(context, 401, "Invalid or expired token");
      context.set("store", store);
      return (await simulateFailure(context, store)) ?? next();
    })
    .get("/:resource{events:polling}", (context) => {
      const { id, events } = context.var.store;
      if (context.req.header("x-polling-merchants") !== id)
        return sendError(context, 403, "Unknown merchant");
      return events.length === 0 ? context.body(null, 204) : context.json(events);
    })
    .post("/events/acknowledgment", async (context) => {
      const { store } = context.var;
      const { data } = acknowledgmentSchema.safeParse(await context.req.json());
      if (!data) return sendError(context, 400, "Invalid acknowledgment");
      store.events = store.events.filter(({ eventId }) => !data.some(({ id }) => id === eventId));
      return context.body(null, 202);
    })
    .get("/orders/:orderId", (context) => {
      const order = context.var.store.findOrder(context.req.param("orderId"));
      return order ? context.json(order.body) : sendError(context, 404, "Unknown order");
    })
    .post("/orders/:orderId/:action", (context) => {
      const { orderId, action } = context.req.param();
      const order = context.var.store.findOrder(orderId);
      const eventType = EVENT_TYPES_BY_ACTION.get(action);
      if (!order || !eventType) return sendError(context, 404, "Unknown order or action");
      if (order.history.includes(eventType) || order.history.includes("CANCELLED")) {
        return sendError(context, 422, "The order is past that state");
      }
      context.var.store.publishEvent(orderId, eventType);
      return context.body(null, 202);
    });
}

/** The ordering application's side of Open Delivery 1.7. */
export function createApiRoutes(
  stores: Map<string, FakeStore>,
  getStore: (storeId: string) => FakeStore,
): Hono {
  return new Hono()
    .post("/oauth/token", async (context) => {
      const form = await context.req.parseBody();
      if (form.grant_type !== "client_credentials" || form.client_secret !== FAKE_CLIENT_SECRET) {
        return sendError(context, 401, "Invalid credentials");
      }
      const store = getStore(String(form.client_id));
      const failure = await simulateFailure(context, store);
      if (failure) return failure;
      const token = randomUUID();
      store.tokens.push(token);
      return context.json({ access_token: token, token_type: "bearer", expires_in: 3600 });
    })
    .route("/v1", createOrderRoutes(stores));
}
