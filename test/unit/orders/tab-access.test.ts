import { beforeEach, describe, expect, test } from "vitest";
import { receiptCollection } from "@/core/common/receipt";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { removeSplitCommand } from "@/core/payments/commands/remove-split.command";
import { splitTabCommand } from "@/core/payments/commands/split-tab.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { tableCollection } from "@/core/tables/models/table.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";

const EQUAL_SPLIT = { tabId: "tab", parts: [{ lines: [] }, { lines: [] }] };

let restaurant: MemoryRestaurant;

/** Opens `tab` as `userId`, then assigns its table to another waiter. */
function openTabOnAssignedTable(userId: string) {
  restaurant = new MemoryRestaurant();
  restaurant.runCommand(userId, sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
  restaurant.writeDocuments((transaction) =>
    transaction.update(tableCollection, "table-1", { waiterIds: ["other"] }),
  );
}

function sendConsumedLine() {
  const line = buildLine("naan");
  restaurant.runCommand("waiter", sendOrderCommand, {
    ...buildTableOrder("tab", [line]),
    consumedLineIds: [line.id],
  });
}

function getTab() {
  return restaurant.getDocument(tabCollection, "tab");
}

describe("a waiter who holds neither the tab nor its table", () => {
  beforeEach(() => openTabOnAssignedTable("captain"));

  test("flags the tab by sending a line that was consumed offline", () => {
    sendConsumedLine();
    expect(getTab()).toMatchObject({ lineCount: 2, needsReview: true });
  });

  test("is listed in the activity log for such a send", () => {
    sendConsumedLine();
    expect(restaurant.listDocuments(receiptCollection).at(-1)).toMatchObject({
      actorId: "waiter",
      audit: { subject: "1" },
    });
  });

  test("cannot split the tab", () => {
    expect(() => restaurant.runCommand("waiter", splitTabCommand, EQUAL_SPLIT)).toThrow("tables.notAssigned");
  });

  test("cannot remove a split", () => {
    expect(() => restaurant.runCommand("waiter", removeSplitCommand, { tabId: "tab" })).toThrow(
      "tables.notAssigned",
    );
  });

  test("cannot end the tab", () => {
    expect(() => restaurant.runCommand("waiter", endTabCommand, { tabId: "tab" })).toThrow(
      "tables.notAssigned",
    );
  });

  test("can take a payment", () => {
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 21_000));
    expect(getTab().state).toBe("closed");
  });
});

describe("a waiter who holds the tab but not its table", () => {
  beforeEach(() => openTabOnAssignedTable("waiter"));

  test("sends without a flag", () => {
    sendConsumedLine();
    expect(getTab().needsReview).toBe(false);
  });

  test("can split the tab", () => {
    restaurant.runCommand("waiter", splitTabCommand, EQUAL_SPLIT);
    expect(getTab().split?.parts).toHaveLength(2);
  });
});
