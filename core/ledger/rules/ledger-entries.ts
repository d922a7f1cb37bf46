import { scaleAmount } from "@/core/common/money";
import type { Transaction } from "@/core/common/transaction";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getOrderChannel } from "@/core/orders/rules/order-channel";
import { getLineAmount, isLineBillable } from "@/core/orders/rules/tab-totals";
import { paymentCollection, type Payment } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { getCollectedPassThrough } from "./pass-through";
import type { TotalsDelta } from "./sum-totals";
import { getWriteOff } from "./write-off";

/** `deltas` count for the business date and the hour of `occurredAt`. */
export interface LedgerEntry {
  occurredAt: number;
  deltas: TotalsDelta[];
  /** Set on a correction, which moves no money. Once that shift has closed, it changes only the period totals. */
  onlyShiftId?: string | null;
}

/** `sign` is 1 to record the sale of `tab` and -1 to reverse it. An unpaid balance is a write-off. */
function getSaleDeltas(tab: Tab, lines: OrderLine[], sign: 1 | -1): TotalsDelta[] {
  const writeOff = getWriteOff(tab);
  const collected = tab.total - writeOff;
  const revenue = sign * (collected - getCollectedPassThrough(tab));
  const tabDelta: TotalsDelta = {
    revenue,
    orders: sign,
    covers: sign * tab.covers,
    tax: sign * (writeOff === 0 ? tab.tax : scaleAmount(tab.tax, collected, tab.total)),
    discounts: sign * tab.discount,
    writeOffs: sign * writeOff,
    byChannel: { [getOrderChannel(tab)]: { orders: sign, revenue } },
    byStaff: { [tab.waiterId]: { name: tab.waiterName, orders: sign, sales: revenue } },
  };
  const soldLines = lines.filter((line) => isLineBillable(line) && !line.isPassThrough);
  const itemDeltas = soldLines.map((line): TotalsDelta => {
    const row = { name: line.nameSnapshot, qty: sign * line.qty, amount: sign * getLineAmount(line) };
    return { byItem: { [line.itemId ?? `text:${line.nameSnapshot}`]: row } };
  });
  return [tabDelta, ...itemDeltas];
}

function getSaleEntries(transaction: Transaction, issuedAt: number): LedgerEntry[] {
  const previousLines = new Map(
    transaction.getChangesIn(orderLineCollection).map(({ id, before }) => [id, before]),
  );
  return transaction.getChangesIn(tabCollection).flatMap(({ id, before, after }) => {
    if (after?.state === "closed" && before?.state !== "closed") {
      const lines = transaction.query(getTabLinesQuery(id));
      return [{ occurredAt: after.closedAt ?? issuedAt, deltas: getSaleDeltas(after, lines, 1) }];
    }
    if (before?.state === "closed" && after?.state !== "closed") {
      const lines = transaction.query(getTabLinesQuery(id)).map((line) => previousLines.get(line.id) ?? line);
      return [{ occurredAt: before.closedAt ?? issuedAt, deltas: getSaleDeltas(before, lines, -1) }];
    }
    return [];
  });
}

function getAdjustmentEntries(transaction: Transaction, issuedAt: number): LedgerEntry[] {
  const getAmountIf = (line: OrderLine | null, flag: "voided" | "comped"): number =>
    line?.[flag] ? getLineAmount(line) : 0;
  return transaction.getChangesIn(orderLineCollection).flatMap(({ before, after }) => {
    const voids = getAmountIf(after, "voided") - getAmountIf(before, "voided");
    const comps = getAmountIf(after, "comped") - getAmountIf(before, "comped");
    if (!after || (voids === 0 && comps === 0)) return [];
    const byStaff = { [after.waiterId]: { name: after.waiterName, voids } };
    return [{ occurredAt: issuedAt, deltas: [{ voids, comps, byStaff }] }];
  });
}

function getPaymentEntries(transaction: Transaction): LedgerEntry[] {
  const getPaidAmount = (payment: Payment): number => (payment.status === "paid" ? payment.amount : 0);
  return transaction.getChangesIn(paymentCollection).flatMap(({ before, after }): LedgerEntry[] => {
    if (!after) return [];
    const occurredAt = after.paidAt ?? after.createdAt;
    const credit = { byMethod: { [after.method]: getPaidAmount(after) } };
    if (before?.status !== "paid") return after.status === "paid" ? [{ occurredAt, deltas: [credit] }] : [];

    if (before.method === after.method && before.amount === getPaidAmount(after)) return [];
    const reversal = { byMethod: { [before.method]: -before.amount } };
    return [{ occurredAt, deltas: [reversal, credit], onlyShiftId: before.shiftId }];
  });
}

function getRefundEntries(transaction: Transaction): LedgerEntry[] {
  return transaction.getChangesIn(refundCollection).flatMap(({ before, after: refund }) => {
    if (before || !refund) return [];
    const deltas: TotalsDelta[] = [
      {
        byMethod: { [refund.method]: -refund.amount },
        cashRefunds: refund.method === "cash" ? refund.amount : 0,
      },
    ];
    if (refund.kind === "sale") {
      const revenue = -refund.amount;
      const tab = transaction.getOrReject(tabCollection, refund.tabId);
      deltas.push({
        revenue,
        tax: -refund.tax,
        refunds: refund.amount,
        byChannel: { [getOrderChannel(tab)]: { revenue } },
        byStaff: { [tab.waiterId]: { name: tab.waiterName, sales: revenue } },
      });
    }
    return [{ occurredAt: refund.createdAt, deltas }];
  });
}

/** Derives the entries from the transaction's document changes, so no command does its own bookkeeping. */
export function getLedgerEntries(transaction: Transaction, issuedAt: number): LedgerEntry[] {
  return [
    ...getSaleEntries(transaction, issuedAt),
    ...getAdjustmentEntries(transaction, issuedAt),
    ...getPaymentEntries(transaction),
    ...getRefundEntries(transaction),
  ];
}
