import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, linkStock } from "../support/sample-data";

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
});

test("a send repeated after a lost reply makes one line and deducts stock once", async () => {
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "naan", 10));
  const envelope = restaurant.buildEnvelope(
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan", { qty: 2 })]),
  );

  const firstOutcome = await restaurant.sendEnvelope("waiter", envelope);
  const secondOutcome = await restaurant.sendEnvelope("waiter", envelope);

  expect(secondOutcome).toEqual(firstOutcome);
  expect(await restaurant.listDocuments(orderLineCollection)).toMatchObject([{ qty: 2 }]);
  expect(await restaurant.listDocuments(stockItemCollection)).toMatchObject([{ qtyMilli: 8000 }]);
});

test("five simultaneous copies of a command all succeed and apply once", async () => {
  const envelope = restaurant.buildEnvelope(sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));

  const outcomes = await Promise.all(range(5).map(() => restaurant.sendEnvelope("waiter", envelope)));

  expect(outcomes.map(({ status }) => status)).toEqual(Array(5).fill("applied"));
  expect(await restaurant.listDocuments(tabCollection)).toMatchObject([{ subtotal: 5000 }]);
});

test("a delayed copy of a rejected command stays rejected after its cause is gone", async () => {
  const setAvailable = (available: boolean) =>
    restaurant.writeDocuments((transaction) => transaction.update(menuItemCollection, "naan", { available }));
  const envelope = restaurant.buildEnvelope(sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  await setAvailable(false);
  await restaurant.sendEnvelope("waiter", envelope);
  await setAvailable(true);

  expect(await restaurant.sendEnvelope("waiter", envelope)).toMatchObject({
    rejection: { code: "pos.soldOut" },
  });
});

test("two waiters who open one free table at once share one tab with both orders", async () => {
  const openAndSend = async (role: "waiter" | "captain", itemId: string) => {
    await restaurant.runCommand(role, openTableCommand, { tabId: role, tableId: "table-4", covers: 2 });
    await restaurant.runCommand(
      role,
      sendOrderCommand,
      buildTableOrder(role, [buildLine(itemId)], "table-4"),
    );
  };

  await Promise.all([openAndSend("waiter", "cola"), openAndSend("captain", "tikka")]);

  const tabs = await restaurant.listDocuments(tabCollection);
  expect(tabs.filter(({ state }) => state === "open")).toMatchObject([{ lineCount: 2, subtotal: 26_000 }]);
});

test("a tab with the maximum number of lines closes in one commit", async () => {
  for (let sendIndex = 0; sendIndex < 5; sendIndex += 1) {
    await restaurant.runCommand(
      "waiter",
      sendOrderCommand,
      buildTableOrder(
        "tab",
        range(100).map(() => buildLine("naan")),
      ),
    );
  }

  await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 2_625_000));

  expect(await restaurant.getDocument(tabCollection, "tab")).toMatchObject({
    state: "closed",
    lineCount: 500,
  });
});
