import { difference, groupBy, pick, sumBy, union } from "es-toolkit";
import { SINGLETON_ID, type Collection } from "@/core/common/collection";
import type { CommandContext } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { getBusinessDate, getLocalTime } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection } from "@/core/orders/models/tab.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import {
  dayTotalsCollection,
  monthTotalsCollection,
  type PeriodTotals,
  type SalesTotals,
} from "../models/sales-totals.model";
import { serialCounterCollection } from "../models/serial-counter.model";
import { currentShiftCollection, shiftCollection } from "../models/shift.model";
import { getOrCreateShift } from "./current-shift";
import { getMonthId } from "@/core/common/date-range";
import { getLedgerEntries, type LedgerEntry } from "./ledger-entries";
import { listTopDishes } from "./report-figures";
import { allocateSerialNumber, getSeriesId } from "./serial-number";
import { sumTotals, type TotalsDelta } from "./sum-totals";

/** Free-text delivery lines have no bound, and a document over 1 MiB would fail every later payment. */
const MAX_DISHES_PER_PERIOD = 2500;

function prefetchLedger(transaction: Transaction, restaurant: Restaurant, issuedAt: number): void {
  const businessDate = getBusinessDate(issuedAt, restaurant);
  transaction.prefetch([
    createDocumentQuery(currentShiftCollection, SINGLETON_ID),
    createDocumentQuery(dayTotalsCollection, businessDate),
    createDocumentQuery(monthTotalsCollection, getMonthId(businessDate)),
    createDocumentQuery(
      serialCounterCollection,
      getSeriesId("invoice", getLocalTime(issuedAt, restaurant.timezone)),
    ),
  ]);
}

function truncateDishes(totals: SalesTotals): SalesTotals {
  if (Object.keys(totals.byItem).length <= MAX_DISHES_PER_PERIOD) return totals;
  const keptIds = listTopDishes(totals, MAX_DISHES_PER_PERIOD).map(({ id }) => id);
  return { ...totals, byItem: pick(totals.byItem, keptIds) };
}

function addToPeriodTotals(transaction: Transaction, entries: LedgerEntry[], restaurant: Restaurant): void {
  const addDeltas = (collection: Collection<PeriodTotals>, id: string, deltas: TotalsDelta[]): void => {
    const storedTotals = transaction.get(collection, id)?.totals ?? {};
    transaction.set(collection, { id, totals: truncateDishes(sumTotals([storedTotals, ...deltas])) });
  };
  const entriesByDate = groupBy(entries, ({ occurredAt }) => getBusinessDate(occurredAt, restaurant));
  for (const [businessDate, dateEntries] of Object.entries(entriesByDate)) {
    const deltas = dateEntries.flatMap((entry): TotalsDelta[] => {
      const revenue = sumBy(entry.deltas, (delta) => delta.revenue ?? 0);
      if (revenue === 0) return entry.deltas;
      const hour = getLocalTime(entry.occurredAt, restaurant.timezone).hour();
      return [...entry.deltas, { byHour: { [hour]: revenue }, byDate: { [businessDate]: revenue } }];
    });
    addDeltas(dayTotalsCollection, businessDate, deltas);
    addDeltas(monthTotalsCollection, getMonthId(businessDate), deltas);
  }
}

/** Assigns the shift, business date and serial number to newly ended tabs, paid payments and refunds. */
function assignLedgerFields(transaction: Transaction, restaurant: Restaurant, shiftId: string): void {
  const getFields = (timestamp: number): { shiftId: string; businessDate: string } => ({
    shiftId,
    businessDate: getBusinessDate(timestamp, restaurant),
  });
  const allocateNumber = (kind: "invoice" | "creditNote", timestamp: number): string =>
    allocateSerialNumber(transaction, getSeriesId(kind, getLocalTime(timestamp, restaurant.timezone)));

  for (const { id, after: tab } of transaction.getChangesIn(tabCollection)) {
    if (!tab || tab.closedAt === null || tab.shiftId !== null) continue;
    // A delivery platform issues the invoice for its own orders.
    const isInvoiced = tab.state === "closed" && tab.type !== "delivery";
    const invoiceNumber = isInvoiced ? allocateNumber("invoice", tab.closedAt) : null;
    transaction.update(tabCollection, id, { ...getFields(tab.closedAt), invoiceNumber });
  }
  for (const { id, after: payment } of transaction.getChangesIn(paymentCollection)) {
    if (!payment || payment.paidAt === null || payment.shiftId !== null) continue;
    transaction.update(paymentCollection, id, getFields(payment.paidAt));
  }
  for (const { id, after: refund } of transaction.getChangesIn(refundCollection)) {
    if (!refund || refund.shiftId !== null) continue;
    const creditNoteNumber = refund.kind === "sale" ? allocateNumber("creditNote", refund.createdAt) : null;
    transaction.update(refundCollection, id, { ...getFields(refund.createdAt), creditNoteNumber });
  }
}

function getOpenTabChanges(transaction: Transaction): { openedIds: string[]; endedIds: string[] } {
  const changes = transaction.getChangesIn(tabCollection);
  const openBeforeIds = changes.filter(({ before }) => before?.state === "open").map(({ id }) => id);
  const openAfterIds = changes.filter(({ after }) => after?.state === "open").map(({ id }) => id);
  return {
    openedIds: difference(openAfterIds, openBeforeIds),
    endedIds: difference(openBeforeIds, openAfterIds),
  };
}

/** A command closes the shift by setting `closedAt`. It is archived here, after that command's own entries. */
function archiveClosedShift(transaction: Transaction): void {
  const shift = transaction.getChangesIn(currentShiftCollection)[0]?.after;
  if (!shift || shift.closedAt === null) return;
  transaction.create(shiftCollection, { ...shift, id: shift.shiftId });
  transaction.delete(currentShiftCollection, SINGLETON_ID);
}

function addToShift(transaction: Transaction, entries: LedgerEntry[], context: CommandContext): void {
  const { openedIds, endedIds } = getOpenTabChanges(transaction);
  const shiftEntries = entries.filter(
    ({ onlyShiftId }) =>
      !onlyShiftId || onlyShiftId === transaction.get(currentShiftCollection, SINGLETON_ID)?.shiftId,
  );
  if (shiftEntries.length === 0 && openedIds.length === 0 && endedIds.length === 0) return;

  const shift = getOrCreateShift(transaction, context);
  const totals = sumTotals([shift.totals, ...shiftEntries.flatMap(({ deltas }) => deltas)]);
  transaction.set(currentShiftCollection, {
    ...shift,
    openTabIds: difference(union(shift.openTabIds, openedIds), endedIds),
    totals: { ...totals, byItem: {} },
  });
  const restaurant = transaction.getOrReject(restaurantCollection, context.restaurantId);
  assignLedgerFields(transaction, restaurant, shift.shiftId);
}

/** The server-only step of every command: it updates the shift, the period totals and the serial numbers. */
export function applyLedger(transaction: Transaction, context: CommandContext): void {
  const entries = getLedgerEntries(transaction, context.issuedAt);
  if (entries.length > 0) {
    const restaurant = transaction.getOrReject(restaurantCollection, context.restaurantId);
    prefetchLedger(transaction, restaurant, context.issuedAt);
    addToPeriodTotals(transaction, entries, restaurant);
    if (!restaurant.hasSales) transaction.update(restaurantCollection, restaurant.id, { hasSales: true });
  }
  addToShift(transaction, entries, context);
  archiveClosedShift(transaction);
}
