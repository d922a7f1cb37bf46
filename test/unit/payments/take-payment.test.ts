import { beforeEach, describe, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { takePaymentCommand, type Tender } from "@/core/payments/commands/take-payment.command";
import { listQuickAmounts } from "@/core/payments/rules/quick-amounts";
import { buildUpiLink } from "@/core/payments/rules/upi-link";
import { tableCollection } from "@/core/tables/models/table.model";
import { buildLine } from "../../support/sample-data";
import { PaymentFixture, TAB_ID } from "./payment-fixture";

const TOTAL = 21_000;
const LINE_ADJUSTMENT = { lineId: "tikka", qty: 1, reason: "Complaint" };

let fixture: PaymentFixture;

beforeEach(() => {
  fixture = new PaymentFixture();
  fixture.sendLines(buildLine("tikka", { id: "tikka" }));
});

function takePayment(amount: number, tender: Tender, tabId = TAB_ID) {
  fixture.runCommand("waiter", takePaymentCommand, { paymentId: "payment", tabId, amount, tender });
  return fixture.getPayment("payment");
}

function endTab(tabId = TAB_ID) {
  fixture.runCommand("waiter", endTabCommand, { tabId });
}

describe("a payment", () => {
  test("of the balance closes the tab and frees its table", () => {
    fixture.payCash(TOTAL);
    expect(fixture.getTab()).toMatchObject({ state: "closed", balance: 0 });
    expect(fixture.getDocument(tableCollection, "table-1").state).toBe("free");
  });

  test("below the balance leaves the tab open", () => {
    fixture.payCash(TOTAL - 1);
    expect(fixture.getTab()).toMatchObject({ state: "open", balance: 1 });
  });

  test("in cash counts without its change", () => {
    takePayment(TOTAL, { method: "cash", tendered: 50_000 });
    expect(fixture.getShiftTotals().byMethod).toEqual({ cash: TOTAL });
  });

  test("in cash is rejected if less was tendered", () => {
    expect(() => takePayment(TOTAL, { method: "cash", tendered: 20_000 })).toThrow("payments.tenderedTooLow");
  });

  test("by card needs a terminal reference", () => {
    expect(() => takePayment(TOTAL, { method: "card", providerRef: " " })).toThrow("common.invalidInput");
  });

  test("by card that arrives after a part payment is kept, and its excess is flagged", () => {
    fixture.payCash(1000);
    expect(takePayment(TOTAL, { method: "card", providerRef: "A1" })).toMatchObject({
      excess: 1000,
      needsReview: true,
    });
  });

  test("by UPI with no provider names who confirmed it", () => {
    expect(takePayment(TOTAL, { method: "upi", providerRef: "4012" }).confirmedBy?.id).toBe("waiter");
  });

  test("for a tab that does not exist is held", () => {
    const payment = takePayment(TOTAL, { method: "cash", tendered: TOTAL }, "unknown");
    expect(payment).toMatchObject({ status: "paid", excess: TOTAL, reviewCause: "tabMissing" });
  });
});

describe("ending a tab", () => {
  test("is rejected while it has a balance", () => {
    expect(() => endTab()).toThrow("payments.balanceNotZero");
  });

  test("with nothing ordered frees the table and counts no order", () => {
    fixture.runCommand("waiter", openTableCommand, { tabId: "empty", tableId: "table-2", covers: 2 });
    endTab("empty");
    expect(fixture.getDocument(tabCollection, "empty")).toMatchObject({
      state: "voided",
      invoiceNumber: null,
    });
    expect(fixture.getDocument(tableCollection, "table-2").state).toBe("free");
    expect(fixture.getShiftTotals().orders).toBe(0);
  });

  test("with every line voided reports the void and no order", () => {
    fixture.runCommand("manager", voidLineCommand, LINE_ADJUSTMENT);
    endTab();
    expect(fixture.getDocument(tableCollection, "table-1").state).toBe("free");
    expect(fixture.getShiftTotals()).toMatchObject({ orders: 0, revenue: 0, voids: 20_000 });
  });

  test("with every line comped counts an order with no revenue", () => {
    fixture.runCommand("manager", compLineCommand, LINE_ADJUSTMENT);
    endTab();
    expect(fixture.getShiftTotals()).toMatchObject({ orders: 1, revenue: 0 });
  });

  test("that is overpaid moves the difference to the newest payments as excess", () => {
    fixture.sendLines(buildLine("naan"));
    const olderId = fixture.payCash(10_000);
    fixture.now += 1000;
    const newerId = fixture.payCash(2000);
    fixture.runCommand("manager", voidLineCommand, LINE_ADJUSTMENT);

    endTab();

    expect(fixture.getTab()).toMatchObject({ state: "closed", total: 5250, paid: 5250 });
    expect(fixture.getPayment(newerId)).toMatchObject({ excess: 2000, needsReview: true });
    expect(fixture.getPayment(olderId)).toMatchObject({ excess: 4750, needsReview: true });
  });
});

test.each([
  [74_900, "INR", [75_000, 80_000, 100_000]],
  [100_000, "INR", []],
  [749, "JPY", [750, 800, 1000]],
])("the quick amounts for %i %s are %j", (amountDue, currency, expectedAmounts) => {
  expect(listQuickAmounts(amountDue, currency)).toEqual(expectedAmounts);
});

test("a UPI link encodes a space as %20 and keeps the @ of the UPI ID", () => {
  expect(
    buildUpiLink({ upiId: "dal.roti@bank", payeeName: "Dal & Roti", reference: "ref1", amount: 123_450 }),
  ).toBe("upi://pay?pa=dal.roti@bank&pn=Dal%20%26%20Roti&tr=ref1&am=1234.50&cu=INR");
});
