import { sortBy } from "es-toolkit";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { receiptCollection } from "@/core/common/receipt";
import { MINUTE_MS } from "@/core/common/time";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { liveLinesQuery, openTabsQuery } from "@/core/orders/queries/order.queries";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { removeTableCommand } from "@/core/tables/commands/remove-table.command";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

let restaurant: MemoryRestaurant;
let device: MemoryDevice;

beforeEach(async () => {
  restaurant = new MemoryRestaurant();
  device = await MemoryDevice.startDevice(restaurant, "waiter");
});

function sendDish(itemId: string, qty = 1) {
  return device.client.enqueueCommand(sendOrderCommand, buildTableOrder("tab", [buildLine(itemId, { qty })]));
}

function listStoredDishes() {
  return sortBy(restaurant.listDocuments(orderLineCollection), ["sortIndex"]).map(({ itemId }) => itemId);
}

function setAvailable(itemId: string, available: boolean) {
  restaurant.writeDocuments((transaction) => transaction.update(menuItemCollection, itemId, { available }));
}

async function reconnectDevice() {
  device.setConnected(true);
  await device.waitForAnswers();
}

test("a stored send is reported as stored when an observer throws", async () => {
  device.client.liveQueries.observeQuery(liveLinesQuery, () => {
    throw new Error("Injected observer failure");
  });
  await expect(sendDish("naan")).resolves.toMatchObject({ type: sendOrderCommand.type });
});

describe("with replies and snapshots in any order", () => {
  test("a send is shown once when its snapshot arrives and its reply is lost", async () => {
    device.backend.dropsReplies = true;
    await sendDish("naan");
    await waitUntil("the server has the send", () => listStoredDishes().length);
    expect(device.readQuery(openTabsQuery).documents).toMatchObject([{ subtotal: 5000 }]);
  });

  test("a send stays visible between its reply and its snapshot, across a restart", async () => {
    device.backend.withholdsSnapshots = true;
    await sendDish("naan");
    await device.waitForAnswers();
    await device.restartApp();
    expect(device.readQuery(liveLinesQuery).documents).toHaveLength(1);
  });

  test("a waiter's cash for a send whose rejection was lost is held for a manager", async () => {
    await device.client.enqueueCommand(openTableCommand, { tabId: "tab", tableId: "table-1", covers: 2 });
    await device.waitForAnswers();
    device.backend.withholdsSnapshots = true;
    device.backend.dropsReplies = true;
    setAvailable("tikka", false);
    await sendDish("tikka");
    await waitUntil("the send is rejected", () =>
      restaurant.listDocuments(receiptCollection).some(({ outcome }) => outcome.status === "rejected"),
    );
    device.setConnected(false);
    await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 21_000));
    device.backend.dropsReplies = false;
    await reconnectDevice();
    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
      { excess: 21_000, needsReview: true, reviewCause: "nothingOwed" },
    ]);
  });

  test("an applied command leaves the outbox once its snapshot is saved", async () => {
    await sendDish("naan");
    await expect.poll(() => device.storage.listOutboxRecords("waiter"), { timeout: 30_000 }).toEqual([]);
  });
});

describe("while offline", () => {
  beforeEach(() => device.setConnected(false));

  test("a send is shown at once, marked as pending", async () => {
    await sendDish("naan");
    const { documents, pendingIds } = device.readQuery(liveLinesQuery);
    expect(documents.map(({ id }) => pendingIds.has(id))).toEqual([true]);
  });

  test("a command that needs the server is refused", async () => {
    await expect(device.client.enqueueCommand(removeTableCommand, { id: "table-1" })).rejects.toThrow(
      "common.offline",
    );
  });

  test("two replay triggers in two browser tabs make three tickets, in order", async () => {
    for (const itemId of ["naan", "dal", "cola"]) await sendDish(itemId);
    await device.launchApp();
    device.setConnected(true);
    await reconnectDevice();
    expect(listStoredDishes()).toEqual(["naan", "dal", "cola"]);
  });

  test("cash taken before a restart is recorded once", async () => {
    await sendDish("dal", 2);
    await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 52_500));
    await device.restartApp();
    await reconnectDevice();
    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([{ amount: 52_500, excess: 0 }]);
  });

  test("a dish that was paid for is billed although it sold out meanwhile", async () => {
    await sendDish("tikka");
    await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 21_000));
    setAvailable("tikka", false);
    await reconnectDevice();
    expect(restaurant.getDocument(tabCollection, "tab")).toMatchObject({ state: "closed", total: 21_000 });
  });

  test("queued cash from a waiter who is deactivated meanwhile is held for a manager", async () => {
    await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 21_000));
    restaurant.writeDocuments((transaction) =>
      transaction.update(staffCollection, "waiter", { active: false, hasLostPaymentAccess: true }),
    );
    await reconnectDevice();
    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
      { excess: 21_000, needsReview: true },
    ]);
  });

  describe("after the user signs out with a queued send and a colleague signs in", () => {
    async function switchUser(userId: string) {
      await device.backend.signIn(userId);
      await waitUntil(`${userId} is signed in`, () => device.session?.userId === userId);
    }

    beforeEach(async () => {
      await sendDish("naan");
      await switchUser("captain");
      await reconnectDevice();
    });

    test("it is not sent as the colleague", async () => {
      await waitUntil("the restaurant has loaded", () => device.client);
      await sendDish("dal");
      await device.waitForAnswers();
      expect(listStoredDishes()).toEqual(["dal"]);
    });

    test("it is sent when its author signs in again", async () => {
      await switchUser("waiter");
      await device.waitForAnswers();
      expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([
        { itemId: "naan", waiterId: "waiter" },
      ]);
    });
  });
});

describe("when the second of three queued sends is rejected", () => {
  const listRejectedEntries = () =>
    device.session.outbox.getEntries().filter(({ outcome }) => outcome?.status === "rejected");

  beforeEach(async () => {
    device.setConnected(false);
    for (const itemId of ["naan", "dal", "cola"]) await sendDish(itemId);
    setAvailable("dal", false);
    await reconnectDevice();
  });

  test("the other two arrive", () => {
    expect(listStoredDishes()).toEqual(["naan", "cola"]);
  });

  test("the device's total rolls back", () => {
    expect(device.readQuery(openTabsQuery).documents).toMatchObject([{ subtotal: 11_000 }]);
  });

  test("it keeps its reason across a restart", async () => {
    await device.restartApp();
    expect(listRejectedEntries()).toMatchObject([{ outcome: { rejection: { code: "pos.soldOut" } } }]);
  });

  test("a double tap on retry applies it once", async () => {
    setAvailable("dal", true);
    const [entry] = listRejectedEntries();
    await Promise.all([device.client.retryEntry(entry!), device.client.retryEntry(entry!)]);
    await device.waitForAnswers();
    expect(listStoredDishes()).toEqual(["naan", "cola", "dal"]);
    expect(device.readQuery(openTabsQuery).documents).toMatchObject([{ subtotal: 36_000 }]);
  });

  test("a retry goes to the entry's restaurant when another is current", async () => {
    device.setConnected(false);
    const [entry] = listRejectedEntries();
    await device.client.retryEntry({ ...entry!, restaurantId: "previous-restaurant" });
    expect(device.session.outbox.getEntries().at(-1)).toMatchObject({
      restaurantId: "previous-restaurant",
      optimisticWrites: [],
    });
  });
});

test("after a reconnection, listeners restart once the queued commands are applied", async () => {
  device.setConnected(false);
  await sendDish("naan");
  const statusesAtRestart: unknown[] = [];
  vi.spyOn(device.backend, "restartListeners").mockImplementation(async () => {
    statusesAtRestart.push(device.session.outbox.getEntries().map(({ outcome }) => outcome?.status));
  });
  await reconnectDevice();
  expect(statusesAtRestart).toEqual([["applied"]]);
});

test("a command that storage cannot save is reported and not shown", async () => {
  vi.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  vi.spyOn(device.storage, "appendOutboxRecord").mockRejectedValue(new Error("database or disk is full"));
  await expect(sendDish("naan")).rejects.toThrow("common.storageFailed");
  expect(device.readQuery(liveLinesQuery).documents).toEqual([]);
});

test("a wrong device clock is corrected, also after an offline restart", async () => {
  device.clockErrorMs = 10 * MINUTE_MS;
  await device.session.connection.sendCommands([]);
  device.setConnected(false);
  await device.restartApp();
  expect(Math.abs(device.syncClient.clock.getTime() - restaurant.now)).toBeLessThan(MINUTE_MS);
});

test("signing out deletes the user's saved reads", async () => {
  await device.backend.signOut();
  await expect.poll(() => device.storage.listItems("SavedQuery", ""), { timeout: 30_000 }).toEqual([]);
});
