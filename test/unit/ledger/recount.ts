import { groupBy, mapValues, sumBy } from "es-toolkit";
import { HOUR_MS } from "@/core/common/time";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Payment } from "@/core/payments/models/payment.model";
import type { Refund } from "@/core/payments/models/refund.model";

/** The ended tabs, payments and refunds of one period, with the lines of those tabs. */
interface PeriodRecords {
  tabs: Tab[];
  lines: OrderLine[];
  payments: Payment[];
  refunds: Refund[];
}

const MUMBAI_OFFSET_MS = 5.5 * HOUR_MS;
const DAY_END_MS = 4 * HOUR_MS;

export function getMumbaiBusinessDate(timestamp: number) {
  return new Date(timestamp + MUMBAI_OFFSET_MS - DAY_END_MS).toISOString().slice(0, 10);
}

/** Recomputes a period's figures from its documents, sharing no code with the ledger. */
export function recountTotals(
  { tabs, lines, payments, refunds }: PeriodRecords,
  getTab: (id: string) => Tab,
): SalesTotals {
  const closedTabs = tabs.filter(({ state }) => state === "closed");
  const saleRefunds = refunds.filter(({ kind }) => kind === "sale");
  const soldLines = lines.filter((line) => !line.voided && !line.comped);
  const sales = [
    ...closedTabs.map((tab) => ({ tab, time: tab.closedAt!, amount: tab.paid, orders: 1 })),
    ...saleRefunds.map((refund) => ({
      tab: getTab(refund.tabId),
      time: refund.createdAt,
      amount: -refund.amount,
      orders: 0,
    })),
  ];
  const transfers = [...payments, ...refunds.map((refund) => ({ ...refund, amount: -refund.amount }))];
  const sumAmounts = (rows: { amount: number }[]) => sumBy(rows, ({ amount }) => amount);
  const sumOrders = (rows: typeof sales) => sumBy(rows, ({ orders }) => orders);
  const sumLines = (rows: OrderLine[]) => sumBy(rows, ({ unitPrice, qty }) => unitPrice * qty);
  const voidedLines = lines.filter(({ voided }) => voided);
  const staffRows = groupBy([...sales.map(({ tab }) => tab), ...voidedLines], ({ waiterId }) => waiterId);

  return {
    revenue: sumAmounts(sales),
    orders: closedTabs.length,
    covers: sumBy(closedTabs, ({ covers }) => covers),
    tax:
      sumBy(closedTabs, ({ tax, paid, total }) => Math.round((tax * paid) / total)) -
      sumBy(saleRefunds, ({ tax }) => tax),
    discounts: sumBy(closedTabs, ({ discount }) => discount),
    voids: sumLines(voidedLines),
    comps: sumLines(lines.filter(({ comped }) => comped)),
    refunds: sumAmounts(saleRefunds),
    writeOffs: sumBy(closedTabs, ({ total, paid }) => total - paid),
    cashRefunds: sumAmounts(refunds.filter(({ method }) => method === "cash")),
    byMethod: mapValues(
      groupBy(transfers, ({ method }) => method),
      sumAmounts,
    ),
    byHour: mapValues(
      groupBy(sales, ({ time }) => new Date(time + MUMBAI_OFFSET_MS).getUTCHours()),
      sumAmounts,
    ),
    byDate: mapValues(
      groupBy(sales, ({ time }) => getMumbaiBusinessDate(time)),
      sumAmounts,
    ),
    byChannel: mapValues(
      groupBy(sales, ({ tab }) => tab.type),
      (rows) => ({ orders: sumOrders(rows), revenue: sumAmounts(rows) }),
    ),
    byItem: mapValues(
      groupBy(soldLines, ({ itemId }) => itemId!),
      (rows) => ({ name: rows[0]!.nameSnapshot, qty: sumBy(rows, ({ qty }) => qty), amount: sumLines(rows) }),
    ),
    byStaff: mapValues(staffRows, (rows, waiterId) => {
      const ownSales = sales.filter(({ tab }) => tab.waiterId === waiterId);
      const voids = sumLines(voidedLines.filter((line) => line.waiterId === waiterId));
      return { name: rows[0]!.waiterName, orders: sumOrders(ownSales), sales: sumAmounts(ownSales), voids };
    }),
  };
}
