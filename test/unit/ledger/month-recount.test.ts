import { sumBy } from "es-toolkit";
import { expect, test } from "vitest";
import { Transaction } from "@/core/common/transaction";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { shiftCollection } from "@/core/ledger/models/shift.model";
import { getTodayTotalsQuery } from "@/core/ledger/queries/report.queries";
import { listDates } from "@/core/common/date-range";
import { readInvoiceRegister } from "@/core/ledger/rules/invoice-register";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { DRAWER, playMixedService } from "./mixed-service";
import { getMumbaiBusinessDate, recountTotals } from "./recount";

/** All of February, with days on both sides of it. */
const SERVICE_RANGE = { from: "2027-01-30", to: "2027-03-02" };
const SEED = 2027;

const restaurant = playMixedService(SERVICE_RANGE, SEED);

function recountPeriod(isInPeriod: (time: number, shiftId: string | null) => boolean) {
  const tabs = restaurant
    .listDocuments(tabCollection)
    .filter(({ closedAt, shiftId }) => closedAt !== null && isInPeriod(closedAt, shiftId));
  const tabIds = new Set(tabs.map(({ id }) => id));
  const records = {
    tabs,
    lines: restaurant.listDocuments(orderLineCollection).filter(({ tabId }) => tabIds.has(tabId)),
    payments: restaurant
      .listDocuments(paymentCollection)
      .filter(({ paidAt, shiftId }) => isInPeriod(paidAt!, shiftId)),
    refunds: restaurant
      .listDocuments(refundCollection)
      .filter(({ createdAt, shiftId }) => isInPeriod(createdAt, shiftId)),
  };
  return recountTotals(records, (id) => restaurant.getDocument(tabCollection, id));
}

function recountDates(from: string, to = from) {
  return recountPeriod((time) => getMumbaiBusinessDate(time) >= from && getMumbaiBusinessDate(time) <= to);
}

/** A corrected payment can leave its first method at 0, which is the same figure as no entry. */
function fillMissingMethods(totals: SalesTotals) {
  return { ...totals, byMethod: { cash: 0, card: 0, upi: 0, ...totals.byMethod } };
}

test("the month of service exercises every counter", () => {
  expect(Object.values(recountDates(SERVICE_RANGE.from, SERVICE_RANGE.to))).not.toContain(0);
});

test("Home's figures equal the recount on every day", () => {
  for (const date of listDates(SERVICE_RANGE)) {
    const [day] = new Transaction(restaurant).query(getTodayTotalsQuery(date));

    expect(day?.totals, date).toEqual(recountDates(date));
  }
});

test.each([
  SERVICE_RANGE,
  { from: "2027-02-01", to: "2027-02-28" },
  { from: "2027-01-31", to: "2027-02-14" },
  { from: "2026-03-02", to: "2027-03-01" },
])("the report from $from to $to equals the recount", ({ from, to }) => {
  expect(restaurant.getReport(from, to)).toEqual(recountDates(from, to));
});

test("every shift's figures equal the recount", () => {
  for (const shift of restaurant.listDocuments(shiftCollection)) {
    const recount = recountPeriod((_, shiftId) => shiftId === shift.id);

    expect(fillMissingMethods(shift.totals)).toEqual({
      ...fillMissingMethods(recount),
      byItem: {},
      byDate: {},
      byHour: {},
    });
  }
});

test("every shift's expected cash equals the recount", () => {
  for (const shift of restaurant.listDocuments(shiftCollection)) {
    const netCash = recountPeriod((_, shiftId) => shiftId === shift.id).byMethod.cash ?? 0;

    expect(shift.cashExpected).toBe(DRAWER.openingFloat + netCash + DRAWER.payIn - DRAWER.payOut);
  }
});

test("the shifts add up to the range's revenue", () => {
  const shifts = restaurant.listDocuments(shiftCollection);

  expect(sumBy(shifts, ({ totals }) => totals.revenue)).toBe(
    recountDates(SERVICE_RANGE.from, SERVICE_RANGE.to).revenue,
  );
});

test("the exported invoices and credit notes add up to the range's revenue", async () => {
  const entries = await readInvoiceRegister(
    async (query) => new Transaction(restaurant).query(query),
    SERVICE_RANGE,
  );

  expect(sumBy(entries, ({ total, writeOff }) => total - writeOff)).toBe(
    recountDates(SERVICE_RANGE.from, SERVICE_RANGE.to).revenue,
  );
});
