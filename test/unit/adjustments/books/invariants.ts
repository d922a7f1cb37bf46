import { range, sum, sumBy } from "es-toolkit";
import { expect } from "vitest";
import { dayTotalsCollection, monthTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { sumTotals } from "@/core/ledger/rules/sum-totals";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { paymentCollection, staffMethodSchema } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { calculateSplitParts } from "@/core/payments/rules/split-parts";
import { tableCollection } from "@/core/tables/models/table.model";
import type { MemoryRestaurant } from "../../../support/memory-restaurant";

const sumLines = (lines: OrderLine[]) => sumBy(lines, ({ unitPrice, qty }) => unitPrice * qty);
const sumAmounts = (records: { amount: number }[]) => sumBy(records, ({ amount }) => amount);

function listTabs(restaurant: MemoryRestaurant, state: Tab["state"]) {
  return restaurant.listDocuments(tabCollection).filter((tab) => tab.state === state);
}

export function expectTabsMatchLinesAndPayments(restaurant: MemoryRestaurant) {
  for (const tab of restaurant.listDocuments(tabCollection)) {
    const lines = restaurant.listDocuments(orderLineCollection).filter(({ tabId }) => tabId === tab.id);
    const payments = restaurant.listDocuments(paymentCollection).filter(({ tabId }) => tabId === tab.id);
    const subtotal = sumLines(lines.filter(({ voided, comped }) => !voided && !comped));
    const total = subtotal - tab.discount + tab.tax + tab.rounding;
    const paid = sumBy(payments, ({ amount, excess }) => amount - excess);
    expect(tab).toMatchObject({ lineCount: lines.length, subtotal, total, paid, balance: total - paid });
    if (tab.state !== "open") expect(tab.balance, "balance of an ended tab").toBeGreaterThanOrEqual(0);
    if (tab.state === "open" && tab.split) {
      const unpaidParts = calculateSplitParts(tab, lines).filter(({ isPaid }) => !isPaid);
      expect(sumAmounts(unpaidParts), "unpaid split parts").toBe(Math.max(0, tab.balance));
    }
  }
}

export function expectOpenTabsAreTracked(restaurant: MemoryRestaurant) {
  const openTabs = listTabs(restaurant, "open");
  const [shift] = restaurant.listDocuments(currentShiftCollection);
  expect(new Set(shift?.openTabIds)).toEqual(new Set(openTabs.map(({ id }) => id)));
  for (const table of restaurant.listDocuments(tableCollection)) {
    const tabIds = openTabs.filter(({ tableId }) => tableId === table.id).map(({ id }) => id);
    expect(tabIds).toEqual(table.state === "free" ? [] : [table.currentTabId]);
  }
}

/** Every unit received is applied to a tab, waits for a manager, or was returned as an excess. */
export function expectMoneyIsConserved(restaurant: MemoryRestaurant, receivedAmount: number) {
  const appliedAmount = sumBy(restaurant.listDocuments(tabCollection), ({ paid }) => paid);
  const amountInReview = sumBy(restaurant.listDocuments(paymentCollection), (payment) =>
    payment.needsReview ? payment.excess - payment.excessRefunded : 0,
  );
  const excessRefunds = restaurant.listDocuments(refundCollection).filter(({ kind }) => kind === "excess");
  expect(appliedAmount + amountInReview + sumAmounts(excessRefunds)).toBe(receivedAmount);
}

export function expectTotalsMatchDocuments(restaurant: MemoryRestaurant) {
  const tabs = listTabs(restaurant, "closed");
  const lines = restaurant.listDocuments(orderLineCollection);
  const payments = restaurant.listDocuments(paymentCollection);
  const refunds = restaurant.listDocuments(refundCollection);
  const saleRefunds = refunds.filter(({ kind }) => kind === "sale");
  const revenue = sumBy(tabs, ({ paid }) => paid) - sumAmounts(saleRefunds);
  const collectedTax = sumBy(tabs, ({ tax, paid, total }) =>
    paid === total ? tax : Math.round((tax * paid) / total),
  );
  const expectedTotals = {
    revenue,
    orders: tabs.length,
    tax: collectedTax - sumBy(saleRefunds, ({ tax }) => tax),
    discounts: sumBy(tabs, ({ discount }) => discount),
    writeOffs: sumBy(tabs, ({ balance }) => balance),
    refunds: sumAmounts(saleRefunds),
    voids: sumLines(lines.filter(({ voided }) => voided)),
    comps: sumLines(lines.filter(({ comped }) => comped)),
  };
  const periodsByKind = {
    days: restaurant.listDocuments(dayTotalsCollection),
    months: restaurant.listDocuments(monthTotalsCollection),
    shifts: [
      ...restaurant.listDocuments(shiftCollection),
      ...restaurant.listDocuments(currentShiftCollection),
    ],
  };

  for (const [kind, periods] of Object.entries(periodsByKind)) {
    const totals = sumTotals(periods.map((period) => period.totals));
    expect(totals, kind).toMatchObject(expectedTotals);
    expect(sum(Object.values(totals.byChannel).map((row) => row.revenue)), `${kind} by channel`).toBe(
      revenue,
    );
    expect(sum(Object.values(totals.byStaff).map((row) => row.sales)), `${kind} by staff`).toBe(revenue);
    expect(sum(Object.values(totals.byMethod)), `${kind} money`).toBe(
      sumAmounts(payments) - sumAmounts(refunds),
    );
    // A closed shift is immutable, so it keeps a payment under the method that was later corrected.
    if (kind === "shifts" && restaurant.listDocuments(shiftCollection).length > 0) continue;
    for (const method of staffMethodSchema.options) {
      const hasMethod = (record: { method: string }) => record.method === method;
      const netAmount = sumAmounts(payments.filter(hasMethod)) - sumAmounts(refunds.filter(hasMethod));
      expect(totals.byMethod[method] ?? 0, `${kind} by ${method}`).toBe(netAmount);
    }
  }
}

export function expectInvoiceNumbersAreGapless(restaurant: MemoryRestaurant) {
  const serials = listTabs(restaurant, "closed").map(({ invoiceNumber }) =>
    Number(invoiceNumber?.split("/")[1]),
  );
  expect(serials.sort((a, b) => a - b)).toEqual(range(1, serials.length + 1));
}

export function expectStockIsConserved(
  restaurant: MemoryRestaurant,
  itemId: string,
  initialPortions: number,
) {
  const lines = restaurant
    .listDocuments(orderLineCollection)
    .filter((line) => line.itemId === itemId && !line.voided);
  const { qtyMilli } = restaurant.getDocument(stockItemCollection, `${itemId}-stock`);
  expect(qtyMilli / 1000 + sumBy(lines, ({ qty }) => qty)).toBe(initialPortions);
}
