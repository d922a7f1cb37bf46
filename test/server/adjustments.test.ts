import { beforeEach, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { moveTabCommand } from "@/core/adjustments/commands/move-tab.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { Transaction } from "@/core/common/transaction";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { FirestoreSource } from "@/functions/store/firestore-source";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, linkStock } from "../support/sample-data";

const NAAN_ADJUSTMENT = { lineId: "naan", qty: 1, reason: "Burnt" };
let restaurant: EmulatorRestaurant;

const mergeTabs = (sourceTabId: string, targetTabId: string) =>
  restaurant.runCommand("captain", mergeTabsCommand, { sourceTabId, targetTabId });

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData({ taxPct: 0 });
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "naan", 10));
  const firstOrder = buildTableOrder("tab-1", [buildLine("tikka"), buildLine("naan", { id: "naan" })]);
  await restaurant.runCommand("waiter", sendOrderCommand, firstOrder);
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab-2", [buildLine("dal")], "table-2"),
  );
});

test("a query is read again when the tab that guards it was written after it", async () => {
  const source = new FirestoreSource(restaurant.services.firestore, restaurant.id);
  const transaction = new Transaction(source);
  await source.evaluateWithReads(() => transaction.query(getTabLinesQuery("tab-2")));
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab-2", [buildLine("cola")], "table-2"),
  );

  const lineCounts = await source.evaluateWithReads(() => ({
    onTab: transaction.getOrReject(tabCollection, "tab-2").lineCount,
    inQuery: transaction.query(getTabLinesQuery("tab-2")).length,
  }));

  expect(lineCounts).toEqual({ onTab: 2, inQuery: 2 });
});

test("two simultaneous voids of one line restore its stock once", async () => {
  await Promise.all([
    restaurant.runCommand("manager", voidLineCommand, NAAN_ADJUSTMENT),
    restaurant.runCommand("owner", voidLineCommand, NAAN_ADJUSTMENT),
  ]);

  expect(await restaurant.listDocuments(stockItemCollection)).toMatchObject([{ qtyMilli: 10_000 }]);
});

test("a comp that races the final payment is either rejected or leaves an excess", async () => {
  const [compOutcome] = await Promise.all([
    restaurant.tryCommand("manager", compLineCommand, NAAN_ADJUSTMENT),
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab-1", 25_000)),
  ]);

  const excess = compOutcome.status === "applied" ? 5000 : 0;
  expect(await restaurant.getDocument(tabCollection, "tab-1")).toMatchObject({
    state: "closed",
    total: 25_000 - excess,
  });
  expect(await restaurant.listDocuments(paymentCollection)).toMatchObject([{ excess }]);
});

test("simultaneous opposite merges leave one open tab with the whole total", async () => {
  await Promise.all([mergeTabs("tab-1", "tab-2"), mergeTabs("tab-2", "tab-1")]);

  const tabs = await restaurant.listDocuments(tabCollection);
  expect(tabs.filter(({ state }) => state === "open")).toMatchObject([{ total: 50_000, lineCount: 3 }]);
});

test("a send and a payment that race a merge both reach the surviving tab", async () => {
  await Promise.all([
    mergeTabs("tab-1", "tab-2"),
    restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab-1", [buildLine("cola")])),
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab-1", 1000)),
  ]);

  const lines = await restaurant.listDocuments(orderLineCollection);
  expect(lines.map(({ tabId }) => tabId)).toEqual(Array(4).fill("tab-2"));
  expect(await restaurant.listDocuments(paymentCollection)).toMatchObject([{ tabId: "tab-2" }]);
  expect(await restaurant.getDocument(tabCollection, "tab-2")).toMatchObject({ total: 56_000, paid: 1000 });
});

test("of two tabs moved to one free table at once, one is rejected", async () => {
  const outcomes = await Promise.all(
    ["tab-1", "tab-2"].map((tabId) =>
      restaurant.tryCommand("captain", moveTabCommand, { tabId, tableId: "table-3" }),
    ),
  );

  expect(outcomes.map(({ status }) => status).sort()).toEqual(["applied", "rejected"]);
});
