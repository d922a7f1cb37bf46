import { range } from "es-toolkit";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS, systemClock } from "@/core/common/time";
import { recordTombstones } from "@/core/common/tombstone";
import { acceptGuestOrderCommand } from "@/core/guests/commands/accept-guest-order.command";
import { createGeneralQrCommand } from "@/core/guests/commands/create-general-qr.command";
import { renewQrTokenCommand } from "@/core/guests/commands/renew-qr-token.command";
import { guestCallCollection } from "@/core/guests/models/guest-call.model";
import { guestOrderCollection } from "@/core/guests/models/guest-order.model";
import { getGuestUrl } from "@/core/guests/rules/guest-link";
import { getImageUrl } from "@/core/images/rules/image-url";
import { menuItemCollection, type MenuItem } from "@/core/menu/models/menu-item.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { createGuestApp } from "@/functions/guests/guest-app";
import { MAX_BODY_BYTES, MAX_REQUESTS_PER_MINUTE } from "@/functions/guests/guest-middleware";
import { CALL_RATE_LIMIT, ORDER_RATE_LIMIT } from "@/functions/guests/table-routes";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { addVariedMenu, createGuestOrderId } from "../support/guest-data";
import { createTestId } from "../support/sample-data";
import { functionsUrl } from "../support/test-stack";

const WIFI_ORIGIN = { ipAddress: "restaurant-wifi" };

let restaurant: EmulatorRestaurant;
let app: ReturnType<typeof createGuestApp>;
let tableToken: string;

async function readTableToken(tableId: string) {
  return (await restaurant.getDocument(tableCollection, tableId)).qrToken;
}

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  app = createGuestApp(restaurant.services, { script: "", styles: "" });
  tableToken = await readTableToken("table-1");
});

afterEach(() => vi.restoreAllMocks());

async function requestPage(token = tableToken, headers = {}) {
  return app.request(`/${restaurant.id}/${token}`, { headers }, WIFI_ORIGIN);
}

async function readPageHtml() {
  return (await requestPage()).text();
}

async function postJson(endpoint: string, body: unknown, token = tableToken) {
  const options = { method: "POST", headers: { Accept: "application/json" }, body: JSON.stringify(body) };
  return app.request(`/${restaurant.id}/${token}/${endpoint}`, options, WIFI_ORIGIN);
}

/** An order for Butter Naan, which is the first dish on the page. */
async function buildOrder(qty = 1) {
  const dishKey = (await readPageHtml()).match(/data-dish="(.+?)"/)?.[1];
  const line = { id: "line", dishKey, name: "Butter Naan", qty, selections: [], note: "" };
  return { id: createGuestOrderId(), lines: [line], expectedSubtotal: 5000 };
}

function updateNaan(fields: Partial<MenuItem>) {
  return restaurant.writeDocuments((transaction) => transaction.update(menuItemCollection, "naan", fields));
}

function advanceClock(durationMs: number) {
  const { clock } = restaurant.services;
  clock.setTime(clock.getTime() + durationMs);
}

describe("the guest page", () => {
  it("is at most 30 kB gzipped with 500 dishes", async () => {
    await restaurant.writeDocuments((transaction) => addVariedMenu(transaction, 500));
    const response = await fetch(getGuestUrl(functionsUrl, restaurant.id, tableToken));
    expect((await response.text()).match(/<li data-dish/g)?.length).toBeGreaterThanOrEqual(500);
    expect(response.headers.get("Content-Encoding")).toBe("gzip");
    expect(Number(response.headers.get("Content-Length") ?? Infinity)).toBeLessThanOrEqual(30_000);
  });

  it("hides a sold-out dish after the cache expires", async () => {
    expect(await readPageHtml()).toContain("Butter Naan");
    await updateNaan({ available: false });
    advanceClock(15 * SECOND_MS);
    expect(await readPageHtml()).not.toContain("Butter Naan");
  });

  it("hides a deleted dish after the cache expires", async () => {
    expect(await readPageHtml()).toContain("Butter Naan");
    await restaurant.writeDocuments((transaction) => {
      transaction.delete(menuItemCollection, "naan");
      recordTombstones(transaction, createTestId());
    });
    advanceClock(15 * SECOND_MS);
    expect(await readPageHtml()).not.toContain("Butter Naan");
  });

  it("reads only the changed dish on a repeat view", async () => {
    // The first read appears to happen 10 s later, which puts the seeded dishes outside the read overlap.
    vi.spyOn(systemClock, "getTime").mockReturnValue(Date.now() + 10 * SECOND_MS);
    await requestPage();
    await updateNaan({ basePrice: 6000 });
    advanceClock(MINUTE_MS);
    const parseMenuItem = vi.spyOn(menuItemCollection.schema, "parse");
    await requestPage();
    expect(parseMenuItem).toHaveBeenCalledTimes(1);
  });

  it("redirects a dish's photo to the images Function", async () => {
    await updateNaan({ imageId: "photo" });
    const pageUrl = getGuestUrl(functionsUrl, restaurant.id, tableToken);
    const photoUrl = new URL((await readPageHtml()).match(/<img src="(.+?)"/)![1]!, pageUrl);
    const { headers } = await fetch(photoUrl, { redirect: "manual" });
    expect(new URL(headers.get("Location")!, photoUrl).href).toBe(
      getImageUrl(functionsUrl, restaurant.id, "photo"),
    );
  });

  it("answers 304 for an unchanged page", async () => {
    const etag = (await requestPage()).headers.get("ETag");
    expect((await requestPage(tableToken, { "If-None-Match": etag })).status).toBe(304);
  });

  it("uses the browser's language", async () => {
    const response = await requestPage(tableToken, { "Accept-Language": "hi-IN,en;q=0.8" });
    expect(await response.text()).toContain("वेटर बुलाएँ");
  });

  it.each([createTestId(), "short", "a%2Fb", ""])("explains the wrong token %#", async (token) => {
    const response = await requestPage(token);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain("This QR code isn’t active");
  });

  it("ends a renewed link at once", async () => {
    await requestPage();
    await restaurant.runCommand("manager", renewQrTokenCommand, {
      tableId: "table-1",
      token: createTestId(),
    });
    expect((await requestPage()).status).toBe(404);
  });
});

describe("guest requests", () => {
  it("stores one call for concurrent taps", async () => {
    await Promise.all(range(5).map(() => postJson("calls", { kind: "waiter" })));
    expect(await restaurant.listDocuments(guestCallCollection)).toHaveLength(1);
  });

  it("stores one order for concurrent taps", async () => {
    const order = await buildOrder();
    const responses = await Promise.all(range(3).map(() => postJson("orders", order)));
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect(await restaurant.listDocuments(guestOrderCollection)).toHaveLength(1);
  });

  it("confirms a retried order whose dish has since sold out", async () => {
    const order = await buildOrder();
    await postJson("orders", order);
    await updateNaan({ available: false });
    advanceClock(MINUTE_MS);
    expect((await postJson("orders", order)).status).toBe(204);
  });

  it("sends one line when two devices accept concurrently", async () => {
    const { id, ...order } = await buildOrder();
    await postJson("orders", { id, ...order });
    await Promise.all([
      restaurant.runCommand("waiter", acceptGuestOrderCommand, { id }),
      restaurant.runCommand("captain", acceptGuestOrderCommand, { id }),
    ]);
    expect(await restaurant.listDocuments(orderLineCollection)).toHaveLength(1);
  });

  it("shows the new price in the cart after a price change rejects an order", async () => {
    const order = await buildOrder();
    await updateNaan({ basePrice: 7000 });
    expect((await postJson("orders", order)).status).toBe(422);
    expect(await (await postJson("cart", { lines: order.lines })).text()).toContain("₹70");
  });

  it("reports only the orders whose ids the guest holds", async () => {
    const [ownOrder, otherOrder] = [await buildOrder(), await buildOrder()];
    await postJson("orders", ownOrder);
    await postJson("orders", otherOrder);
    const { orders } = await (await postJson("status", { orderIds: [ownOrder.id] })).json();
    expect(orders).toMatchObject([{ id: ownOrder.id }]);
  });

  it.each(["calls", "orders"])("refuses %s from the general link", async (endpoint) => {
    const token = createTestId();
    await restaurant.runCommand("manager", createGeneralQrCommand, { token });
    expect((await postJson(endpoint, {}, token)).status).toBe(403);
  });
});

describe("guest request limits", () => {
  it.each([0, -1, 1.5, 21])("refuses the quantity %s", async (qty) => {
    expect((await postJson("orders", await buildOrder(qty))).status).toBe(400);
  });

  it("refuses an oversized body", async () => {
    expect((await postJson("orders", "x".repeat(MAX_BODY_BYTES))).status).toBe(413);
  });

  it("limits the calls of one table without blocking another on the same address", async () => {
    const call = { kind: "waiter" };
    for (let count = 0; count < CALL_RATE_LIMIT.maxCount; count += 1) await postJson("calls", call);
    expect((await postJson("calls", call)).status).toBe(429);
    expect((await postJson("calls", call, await readTableToken("table-2"))).status).toBe(204);
  });

  it("counts rejected orders against the table's limit", async () => {
    const order = { ...(await buildOrder()), expectedSubtotal: 1 };
    for (let count = 0; count < ORDER_RATE_LIMIT.maxCount; count += 1) await postJson("orders", order);
    expect((await postJson("orders", order)).status).toBe(429);
  });

  it("limits the requests of one address", async () => {
    vi.spyOn(restaurant.services.clock, "getTime").mockReturnValue(Date.now());
    await Promise.all(range(MAX_REQUESTS_PER_MINUTE).map(() => requestPage("short")));
    expect((await requestPage()).status).toBe(429);
  });
});
