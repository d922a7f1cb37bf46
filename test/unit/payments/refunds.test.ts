import { sumBy } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { applyExcessCommand } from "@/core/payments/commands/apply-excess.command";
import { correctMethodCommand } from "@/core/payments/commands/correct-method.command";
import { refundExcessCommand } from "@/core/payments/commands/refund-excess.command";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { buildLine, buildTableOrder, createTestId } from "../../support/sample-data";
import { PaymentFixture, TAB_ID } from "./payment-fixture";

const TOTAL = 21_000;

let fixture: PaymentFixture;

beforeEach(() => {
  fixture = new PaymentFixture();
  fixture.sendLines(buildLine("tikka"));
});

function refundSale(paymentId: string, amount: number, refundId = createTestId()) {
  fixture.runCommand("manager", refundSaleCommand, {
    refundId,
    paymentId,
    amount,
    method: "cash",
    reason: "Cold",
  });
}

function refundExcess(paymentId: string) {
  fixture.runCommand("manager", refundExcessCommand, { paymentId, method: "cash", reason: "Paid twice" });
}

function applyExcess(paymentId: string, tabId = TAB_ID) {
  fixture.runCommand("manager", applyExcessCommand, { paymentId, tabId });
}

describe("a refund of a sale", () => {
  test("gets the next credit note number", () => {
    const paymentId = fixture.payCash(TOTAL);
    refundSale(paymentId, 1000);
    refundSale(paymentId, 1000);
    expect(fixture.listDocuments(refundCollection).map(({ creditNoteNumber }) => creditNoteNumber)).toEqual([
      "CN26-27/000001",
      "CN26-27/000002",
    ]);
  });

  test("lowers revenue, tax and cash", () => {
    refundSale(fixture.payCash(TOTAL), 10_500);
    expect(fixture.getShiftTotals()).toMatchObject({ revenue: 10_500, tax: 500, byMethod: { cash: 10_500 } });
  });

  test("is logged with its reason", () => {
    refundSale(fixture.payCash(TOTAL), 10_500);
    expect(fixture.listAuditedReceipts()).toMatchObject([
      { actorId: "manager", audit: { reason: "Cold", amount: 10_500 } },
    ]);
  });

  test("in several steps returns exactly the tab's tax", () => {
    const paymentIds = [7000, 7000, 7000].map((amount) => fixture.payCash(amount));
    for (const paymentId of paymentIds) refundSale(paymentId, 7000);
    expect(sumBy(fixture.listDocuments(refundCollection), ({ tax }) => tax)).toBe(1000);
  });

  test("cannot exceed what is left of the payment", () => {
    const paymentId = fixture.payCash(TOTAL);
    refundSale(paymentId, TOTAL - 1);
    expect(() => refundSale(paymentId, 2)).toThrow("payments.refundTooLarge");
  });

  test("that is submitted twice is recorded once", () => {
    const paymentId = fixture.payCash(TOTAL);
    refundSale(paymentId, 1000, "refund");
    refundSale(paymentId, 1000, "refund");
    expect(fixture.getPayment(paymentId).saleRefunded).toBe(1000);
  });

  test("is rejected while the tab is open", () => {
    expect(() => refundSale(fixture.payCash(1000), 1000)).toThrow("payments.notInvoiced");
  });
});

describe("a payment for a settled tab", () => {
  let paymentId: string;

  beforeEach(() => {
    fixture.payCash(TOTAL);
    paymentId = fixture.payCash(TOTAL);
    fixture.runCommand("waiter", sendOrderCommand, buildTableOrder("other", [buildLine("naan")], "table-2"));
  });

  test("is refunded with no credit note and no change to revenue", () => {
    refundExcess(paymentId);
    expect(fixture.listDocuments(refundCollection)).toMatchObject([
      { amount: TOTAL, creditNoteNumber: null },
    ]);
    expect(fixture.getShiftTotals()).toMatchObject({ revenue: TOTAL, byMethod: { cash: TOTAL } });
  });

  test("cannot be refunded twice", () => {
    refundExcess(paymentId);
    expect(() => refundExcess(paymentId)).toThrow("payments.alreadyReviewed");
  });

  test("cannot be refunded as a sale", () => {
    expect(() => refundSale(paymentId, 1)).toThrow("payments.refundTooLarge");
  });

  test("cannot be applied after it was refunded", () => {
    refundExcess(paymentId);
    expect(() => applyExcess(paymentId, "other")).toThrow("payments.alreadyReviewed");
  });

  test("settles another tab, and the rest stays in review", () => {
    applyExcess(paymentId, "other");
    expect(fixture.getDocument(tabCollection, "other").state).toBe("closed");
    expect(fixture.getPayment(paymentId)).toMatchObject({
      tabId: "other",
      excess: 15_750,
      needsReview: true,
    });
  });
});

describe("a queued payment from deactivated staff", () => {
  let paymentId: string;

  beforeEach(() => {
    fixture.writeDocuments((transaction) =>
      transaction.update(staffCollection, "waiter", { active: false, hasLostPaymentAccess: true }),
    );
    paymentId = fixture.payCash(TOTAL);
  });

  test("is held and leaves the tab unpaid", () => {
    expect(fixture.getPayment(paymentId)).toMatchObject({ needsReview: true, reviewCause: "accessLost" });
    expect(fixture.getTab().balance).toBe(TOTAL);
  });

  test("is counted once after a manager applies it", () => {
    applyExcess(paymentId);
    expect(fixture.getShiftTotals()).toMatchObject({ revenue: TOTAL, byMethod: { cash: TOTAL } });
  });
});

describe("a correction of the payment method", () => {
  function correctToCard(paymentId: string) {
    fixture.runCommand("manager", correctMethodCommand, {
      paymentId,
      method: "card",
      providerRef: "A1",
      reason: "Wrong button",
    });
  }

  test("moves the amount between methods and keeps the revenue", () => {
    correctToCard(fixture.payCash(TOTAL));
    expect(fixture.getShiftTotals()).toMatchObject({ revenue: TOTAL, byMethod: { cash: 0, card: TOTAL } });
  });

  test("is logged with both methods", () => {
    correctToCard(fixture.payCash(TOTAL));
    expect(fixture.listAuditedReceipts()).toMatchObject([{ audit: { subject: "1 · cash → card" } }]);
  });

  test("is rejected for a payment that a UPI provider verified", () => {
    const paymentId = fixture.payCash(TOTAL);
    fixture.writeDocuments((transaction) =>
      transaction.update(paymentCollection, paymentId, { method: "upi", requestedAmount: TOTAL }),
    );
    expect(() => correctToCard(paymentId)).toThrow("payments.methodIsVerified");
  });
});
