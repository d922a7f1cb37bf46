import { Hono } from "hono";
import { html } from "hono/html";
import type { PlatformId } from "@/core/delivery/models/delivery-link.model";
import { DEMO_STORE_ID } from "../demo/seed-delivery";
import type { DevPanel } from "../server/dev-panel";
import { createApiRoutes } from "./fake-delivery-api";
import { ORDER_PRESETS } from "./fake-delivery-orders";
import { FAKE_CLIENT_SECRET, failureModeSchema, FakeStore, type FakeOrder } from "./fake-delivery-store";

type Markup = ReturnType<typeof html>;

const MAX_DISPLAYED_ORDERS = 8;

/** The dev page's forms, and two JSON routes for tests. */
function createControlRoutes(getStore: (storeId: string) => FakeStore): Hono {
  return new Hono()
    .get("/:storeId", (context) => context.json<object>(getStore(context.req.param("storeId"))))
    .post("/:storeId/orders", async (context) =>
      context.json(getStore(context.req.param("storeId")).addOrder(await context.req.json())),
    )
    .post("/:storeId/place", async (context) => {
      const store = getStore(context.req.param("storeId"));
      const { choice } = await context.req.parseBody();
      store.publishEvent(store.addOrder(ORDER_PRESETS[String(choice)]), "CREATED");
      return context.redirect("/", 303);
    })
    .post("/:storeId/orders/:orderId/:eventType", (context) => {
      const { storeId, orderId, eventType } = context.req.param();
      getStore(storeId).publishEvent(orderId, eventType);
      return context.redirect("/", 303);
    })
    .post("/:storeId/failure", async (context) => {
      const { choice } = await context.req.parseBody();
      getStore(context.req.param("storeId")).failureMode = failureModeSchema.parse(choice);
      return context.redirect("/", 303);
    })
    .post("/:storeId/expire-tokens", (context) => {
      getStore(context.req.param("storeId")).tokens = [];
      return context.redirect("/", 303);
    });
}

function renderForm(action: string, label: string, choices?: string[]): Markup {
  const options = choices?.map((choice) => html`<option>${choice}</option>`);
  const select =
    options &&
    html`<select name="choice" aria-label="${label}">
      ${options}
    </select>`;
  return html`<form method="post" action="${action}">${select} <button>${label}</button></form> `;
}

function renderOrder(storePath: string, { body, history }: FakeOrder): Markup {
  const orderPath = `${storePath}/orders/${body.id}`;
  const forms = [
    renderForm(`${orderPath}/CREATED`, "Repeat"),
    renderForm(`${orderPath}/CANCELLED`, "Cancel"),
  ];
  if (history.at(-1) === "CANCELLATION_REQUESTED") {
    forms.push(renderForm(`${orderPath}/CANCELLATION_REQUEST_DENIED`, "Refuse to cancel"));
  }
  return html`<div>#${body.displayId} ${forms} <small>${history.join(" → ")}</small></div>`;
}

function renderStore(controlsPath: string, store: FakeStore): Markup {
  const storePath = `${controlsPath}/${encodeURIComponent(store.id)}`;
  const newestOrders = store.orders.slice(-MAX_DISPLAYED_ORDERS).reverse();
  return html`<h3>
      ${store.id} <small>${store.events.length} events to poll, failure: ${store.failureMode}</small>
    </h3>
    ${renderForm(`${storePath}/place`, "Place order", Object.keys(ORDER_PRESETS))}
    ${renderForm(`${storePath}/failure`, "Set failure", failureModeSchema.options)}
    ${renderForm(`${storePath}/expire-tokens`, "Expire tokens")}
    ${newestOrders.map((order) => renderOrder(storePath, order))}`;
}

export function createFakeDeliveryServer(platform: PlatformId): DevPanel {
  const stores = new Map([[DEMO_STORE_ID, new FakeStore(DEMO_STORE_ID)]]);
  const getStore = (storeId: string): FakeStore => {
    const store = stores.get(storeId) ?? new FakeStore(storeId);
    stores.set(storeId, store);
    return store;
  };
  const basePath = `/delivery/${platform}`;
  const controlsPath = `${basePath}/controls`;
  return {
    title: `Delivery platform ${platform}`,
    routes: new Hono()
      .route(basePath, createApiRoutes(stores, getStore))
      .route(controlsPath, createControlRoutes(getStore)),
    renderSection: () =>
      html`<p>
          To connect a store, enter any store ID, the same text as the client ID, and the secret
          <code>${FAKE_CLIENT_SECRET}</code>. Orders arrive within a minute, or on Poll now.
        </p>
        ${[...stores.values()].map((store) => renderStore(controlsPath, store))}`,
  };
}
