import { difference, sumBy } from "es-toolkit";
import { z } from "zod";
import { assertPermission, defineCommand } from "@/core/common/command";
import { amountSchema, idSchema, reasonSchema } from "@/core/common/fields";
import { createDocumentQuery, type Query } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { HOUR_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { isLineReady } from "@/core/orders/rules/line-progress";
import { updateLine } from "@/core/orders/rules/update-line";
import { closeTab } from "@/core/orders/rules/update-tab";
import { releaseOverpayment } from "@/core/payments/rules/release-overpayment";
import { tableCollection } from "@/core/tables/models/table.model";
import { currentShiftCollection, shiftIdSchema } from "../models/shift.model";
import { currentShiftQuery, liveLinesOfEndedTabsQuery } from "../queries/shift.queries";
import { getOpenShiftOrReject } from "../rules/current-shift";
import { calculateExpectedCash } from "../rules/shift-cash";
import { getWriteOff } from "../rules/write-off";

const MAX_FORCE_CLOSED_TABS = 1000;
const STALE_LINE_AGE_MS = 3 * HOUR_MS;

/** `tabIds` are the tabs that the owner saw. A tab opened since then still blocks the close. */
const forceCloseSchema = z.strictObject({
  reason: reasonSchema,
  tabIds: z.array(idSchema).max(MAX_FORCE_CLOSED_TABS),
});

/** Closes the tabs with their balances unpaid, and returns the amount that the ledger will write off. */
function forceCloseTabs(transaction: Transaction, tabIds: string[], closedAt: number): number {
  const tabs = transaction.getAllOrReject(tabCollection, tabIds);
  const tableQueries = tabs.flatMap(({ tableId }): Query[] =>
    tableId ? [createDocumentQuery(tableCollection, tableId)] : [],
  );
  transaction.prefetch([...tabIds.map(getTabLinesQuery), ...tableQueries]);
  for (const tab of tabs) {
    if (tab.balance < 0) releaseOverpayment(transaction, tab);
    closeTab(transaction, tab.id, closedAt);
  }
  return sumBy(tabs, getWriteOff);
}

/** Ends ready lines and stale ones. A kitchen that works from printed tickets never advances a line. */
function finishLinesOfEndedTabs(transaction: Transaction, now: number): void {
  for (const line of transaction.query(liveLinesOfEndedTabsQuery)) {
    const isStale = now - (line.firedAt ?? line.createdAt) >= STALE_LINE_AGE_MS;
    if (!isStale && !isLineReady(line)) continue;
    updateLine(
      transaction,
      line.id,
      line.voided ? { isVoidUnacknowledged: false } : { status: "served", held: false },
    );
  }
}

/** Sets `closedAt`. The ledger then adds this command's write-offs and archives the shift. */
export const closeShiftCommand = defineCommand({
  type: "shifts.closeShift",
  schema: z.strictObject({
    shiftId: shiftIdSchema,
    cashCounted: amountSchema,
    forceClose: forceCloseSchema.nullable().default(null),
  }),
  permission: "shifts.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [currentShiftQuery, liveLinesOfEndedTabsQuery],
  execute(transaction, { shiftId, cashCounted, forceClose }, context): void {
    if (forceClose) assertPermission(context.actor, "shifts.forceClose");
    const shift = getOpenShiftOrReject(transaction, shiftId);
    const blockingTabIds = difference(shift.openTabIds, forceClose?.tabIds ?? []);
    if (blockingTabIds.length > 0) throw new RejectionError("shifts.openTabs");

    const forceCloseReason = forceClose && shift.openTabIds.length > 0 ? forceClose.reason : null;
    const writeOff = forceCloseTabs(transaction, shift.openTabIds, context.now);
    finishLinesOfEndedTabs(transaction, context.now);
    transaction.set(currentShiftCollection, {
      ...shift,
      closedAt: context.now,
      closedBy: context.actor.id,
      closedByName: context.actor.name,
      cashExpected: calculateExpectedCash(shift),
      cashCounted,
      forceCloseReason,
    });
    context.recordAudit({
      subject: "",
      reason: forceCloseReason,
      amount: forceCloseReason ? writeOff : null,
    });
  },
});
