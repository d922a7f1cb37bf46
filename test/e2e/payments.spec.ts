import type { Page } from "@playwright/test";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getSheet, getText } from "./screens/common";
import { getTable } from "./screens/floor";
import {
  disconnectFromServer,
  getOfflineBanner,
  reconnectToServer,
  waitForSavedQueries,
} from "./screens/network";
import { addDish, sendDraft } from "./screens/pos";
import {
  expectTabPaid,
  getPayments,
  getSheetOption,
  getSplitParts,
  getTotalsRow,
  openPaymentSheet,
  openTableTab,
  payCash,
  splitEqually,
} from "./screens/tab";

let page: Page;

/** Returns a function that gives the number of taps since this call. */
async function startTapCounter() {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener("pointerup", () => (state.tapCount += 1));
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

// Table 1 owes exactly ₹1,000.
test.beforeEach(async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) =>
    transaction.update(restaurantCollection, restaurant.id, { taxPct: 0 }),
  );
  const lines = [buildLine("tikka", { qty: 4 }), buildLine("lassi", { qty: 2 })];
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
  page = await openDevice(restaurant.getEmail("waiter"));
});

test("acceptance 4: a ₹1,000 tab splits three ways and closes after 7 taps from the Floor", async ({
  restaurant,
}) => {
  const getTapCount = await startTapCounter();
  await openTableTab(page, "1");
  await splitEqually(page, 3);
  await expect(getSplitParts(page)).toContainText(["₹333.33", "₹333.33", "₹333.34"]);
  await expectNoAccessibilityViolations(page);

  for (const partNumber of [1, 2, 3]) await getButton(page, `Cash for Part ${partNumber}`).click();

  await expectTabPaid(page);
  expect(await getTapCount()).toBe(7);
  await expect
    .poll(() => restaurant.getDocument(tabCollection, "tab"))
    .toMatchObject({ state: "closed", paid: 100_000 });
});

test("exact cash takes 3 taps from the Floor and frees the table", async () => {
  const getTapCount = await startTapCounter();
  await openTableTab(page, "1");
  await payCash(page);

  await expectTabPaid(page);
  expect(await getTapCount()).toBe(3);
  await getButton(page, "Done").click();
  await expect(getTable(page, "1")).toContainText("Free");
});

test("a double tap on the cash button queues one payment", async () => {
  await waitForSavedQueries(page);
  await disconnectFromServer(page);
  await openTableTab(page, "1");
  await getButton(page, "Pay").click();

  await getButton(getSheet(page), /^Take .+ cash$/).dblclick();

  await expectTabPaid(page);
  await expect(getOfflineBanner(page, 1)).toBeVisible();
});

test("offline, a tab lists the amount of the payments that the device has not loaded", async ({
  restaurant,
}) => {
  await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 20_000));
  await expect(getTable(page, "1")).toContainText("₹800.00");
  await page.context().setOffline(true);

  await openTableTab(page, "1");

  await expect(getPayments(page)).toContainText([/Paid earlier.*₹200\.00/]);
});

test("a double tap on the cash button of part 1 pays only that part", async ({ restaurant }) => {
  await openTableTab(page, "1");
  await splitEqually(page, 3);

  await getButton(page, "Cash for Part 1").dblclick();

  await expect(getTotalsRow(page, "balance")).toContainText("₹666.67");
  await expect(getPayments(page)).not.toContainText(/Sending|Queued/);
  expect(await restaurant.listDocuments(paymentCollection)).toMatchObject([{ amount: 33_333, excess: 0 }]);
});

test("only cash may exceed the balance, and the change is shown", async () => {
  await openTableTab(page, "1");
  await openPaymentSheet(page, "Card");
  await page.getByLabel("Terminal reference").fill("A1234");
  await page.getByLabel("Amount charged").fill("1200");
  await getButton(page, /by card$/).click();
  await expect(getText(page, "The maximum is ₹1,000.00.")).toBeVisible();
  await page.getByLabel("Amount charged").fill("251");
  await getButton(page, "Record ₹251.00 by card").click();

  await getButton(page, "Pay").click();
  await getSheetOption(page, "₹800").click();
  await expect(page.getByTestId("cash-change")).toContainText("₹51.00");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Take ₹749.00 cash").click();

  await expectTabPaid(page);
  await expect(page.getByTestId("change-due")).toContainText("₹51.00");
});

test.describe("a split by dish", () => {
  test.beforeEach(async () => {
    await openTableTab(page, "1");
    await getButton(page, "Split").click();
    await getSheetOption(page, "By dish").click();
    await getButton(page, "Increase Paneer Tikka").click();
  });

  test("charges one of four tikkas to a part and shares the rest", async () => {
    await expectNoAccessibilityViolations(page);
    await getButton(page, "Split 2 ways").click();
    await expect(getSplitParts(page)).toContainText(["₹600.00", "₹400.00"]);
  });

  test("leaves the tab unchanged if the waiter goes back", async ({ restaurant }) => {
    await getButton(getSheet(page), "Close").click();
    await getButton(page, "Discard").click();

    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(getSplitParts(page)).toHaveCount(0);
    expect(await restaurant.getDocument(tabCollection, "tab")).toMatchObject({
      split: null,
      balance: 100_000,
    });
  });
});

test("a split and its payments survive an offline restart and arrive once", async ({ restaurant }) => {
  await openTableTab(page, "1");
  await waitForSavedQueries(page);
  await disconnectFromServer(page);
  await splitEqually(page, 2);
  await getButton(page, "Cash for Part 1").click();
  await expect(getPayments(page)).toContainText(["Queued"]);

  await page.reload();
  await getButton(page, "Other ways to pay Part 2").click();
  await expect(getSheetOption(page, "UPI")).toBeDisabled();
  await getSheetOption(page, "Card").click();
  await page.getByLabel("Terminal reference").fill("A1234");
  await getButton(page, "Record ₹500.00 by card").click();
  await expectTabPaid(page);
  await getButton(page, "Bill").click();
  await expect(getText(page, "Provisional Bill")).toBeVisible();

  await reconnectToServer(page);
  await expect(page.getByTestId("printout")).toContainText("/000001");
  expect(await restaurant.listDocuments(paymentCollection)).toMatchObject([{ excess: 0 }, { excess: 0 }]);
});

test("Add dishes sends to the same tab", async () => {
  await openTableTab(page, "1");
  await getButton(page, "Add dishes").click();
  await addDish(page, "Cola");
  await sendDraft(page);
  await expect(getTable(page, "1")).toContainText("₹1,060");
});

test("a tab with nothing ordered can be closed", async ({ restaurant }) => {
  await restaurant.runCommand("waiter", openTableCommand, { tabId: "empty", tableId: "table-2", covers: 2 });
  await openTableTab(page, "2");
  await getButton(page, "Close tab").click();
  await getButton(page, "Done").click();
  await expect(getTable(page, "2")).toContainText("Free");
});

test("the change stays beside the cash button when the sheet overflows", async () => {
  await page.setViewportSize({ width: 360, height: 420 });
  await openTableTab(page, "1");
  await getButton(page, "Pay").click();

  await expect(getButton(page, "Take ₹1,000.00 cash")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("cash-change")).toBeInViewport({ ratio: 1 });
});
