import { range } from "es-toolkit";
import { SINGLETON_ID } from "@/core/common/collection";
import { receiptCollection } from "@/core/common/receipt";
import { currentShiftCollection } from "@/core/ledger/models/shift.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { splitTabCommand } from "@/core/payments/commands/split-tab.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { calculateSplitParts } from "@/core/payments/rules/split-parts";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import {
  addMenuItem,
  buildCashPayment,
  buildLine,
  buildTableOrder,
  createTestId,
} from "../../support/sample-data";

export const TAB_ID = "tab";

/** A restaurant with shortcuts for the tab `TAB_ID` on table 1. */
export class PaymentFixture extends MemoryRestaurant {
  sendLines(...lines: LineRequest[]) {
    this.runCommand("waiter", sendOrderCommand, buildTableOrder(TAB_ID, lines));
  }

  /** Sends one line of a new dish, and returns the line's id. */
  sendDishPricedAt(basePrice: number, qty = 1) {
    const id = createTestId();
    this.writeDocuments((transaction) => addMenuItem(transaction, { id, name: id, basePrice }));
    this.sendLines(buildLine(id, { id, qty }));
    return id;
  }

  splitEqually(partCount: number) {
    this.runCommand("waiter", splitTabCommand, {
      tabId: TAB_ID,
      parts: range(partCount).map(() => ({ lines: [] })),
    });
  }

  /** Each argument is one part, as quantities by line id. */
  splitByLine(...assignments: Record<string, number>[]) {
    const parts = assignments.map((quantities) => ({
      lines: Object.entries(quantities).map(([lineId, qty]) => ({ lineId, qty })),
    }));
    this.runCommand("waiter", splitTabCommand, { tabId: TAB_ID, parts });
  }

  /** Returns the payment's id. */
  payCash(amount: number, splitIndex: number | null = null) {
    const payment = { ...buildCashPayment(TAB_ID, amount), splitIndex };
    this.runCommand("waiter", takePaymentCommand, payment);
    return payment.paymentId;
  }

  getTab() {
    return this.getDocument(tabCollection, TAB_ID);
  }

  getPayment(paymentId: string) {
    return this.getDocument(paymentCollection, paymentId);
  }

  getParts() {
    return calculateSplitParts(this.getTab(), this.listDocuments(orderLineCollection));
  }

  getPartAmounts() {
    return this.getParts().map(({ amount }) => amount);
  }

  getShiftTotals() {
    return this.getDocument(currentShiftCollection, SINGLETON_ID).totals;
  }

  listAuditedReceipts() {
    return this.listDocuments(receiptCollection).filter(({ isAudited }) => isAudited);
  }
}
