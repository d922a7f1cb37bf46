import { z } from "zod";
import { assertPermission, defineCommand, type CommandContext } from "@/core/common/command";
import { idSchema, nameSchema, phoneSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection } from "@/core/tables/models/table.model";
import { createNotAssignedError } from "@/core/tables/rules/table-access";
import { lineRequestSchema } from "../models/line-request.model";
import { orderLineCollection } from "../models/order-line.model";
import { tabCollection, tabContactCollection, type Tab } from "../models/tab.model";
import { isWithinOpeningHours } from "../rules/line-request";
import { createTab, openLateLinesTab, openTableTab } from "../rules/open-tab";
import { getPricingQueries, getStockQueries, listStockItemIds, sendLines } from "../rules/send-lines";
import { canEditTab } from "../rules/tab-access";
import { resolveLatestTab, updateTab } from "../rules/update-tab";
import { coversSchema } from "./open-table.command";

/** How to open the tab if `tabId` does not exist, so that a send depends on no earlier command. */
const destinationSchema = z.discriminatedUnion("type", [
  z.strictObject({ type: z.literal("dineIn"), tableId: idSchema, covers: coversSchema }),
  z.strictObject({ type: z.literal("takeaway"), customerName: nameSchema, phone: phoneSchema }),
  z.strictObject({ type: z.literal("existingTab") }),
]);
export type OrderDestination = z.infer<typeof destinationSchema>;

const sendOrderSchema = z
  .strictObject({
    tabId: idSchema,
    destination: destinationSchema,
    ticketNumber: z.string().regex(/^[A-Z0-9-]{1,10}$/),
    lines: z.array(lineRequestSchema).min(1).max(LIMITS.linesPerSend),
    consumedLineIds: z.array(idSchema).max(LIMITS.linesPerSend).default([]),
    /** Lets the server read the stock in its first round trip. The server's menu decides what is deducted. */
    prefetchStockItemIds: z.array(idSchema).max(LIMITS.linesPerSend).default([]),
    overridesHours: z.boolean().default(false),
  })
  .refine(
    ({ lines, consumedLineIds }) => consumedLineIds.every((id) => lines.some((line) => line.id === id)),
    { path: ["consumedLineIds"] },
  );
type SendOrder = z.infer<typeof sendOrderSchema>;

/** A failed check is `overridden` by a manager, or `bypassed` because a line has already been consumed. */
type CheckResult = "passed" | "overridden" | "bypassed";

function enforceTableAssignment(
  transaction: Transaction,
  order: SendOrder,
  { actor }: CommandContext,
): CheckResult {
  const tab = resolveLatestTab(transaction, order.tabId);
  const requestedTableId = order.destination.type === "dineIn" ? order.destination.tableId : null;
  const tableId = tab ? tab.tableId : requestedTableId;
  const table = tableId ? transaction.get(tableCollection, tableId) : null;
  if (!table || canEditTab(actor, tab, table)) return "passed";
  if (order.consumedLineIds.length > 0) return "bypassed";
  throw createNotAssignedError(table);
}

function getOrOpenTab(
  transaction: Transaction,
  { tabId, destination, ticketNumber }: SendOrder,
  context: CommandContext,
): Tab {
  const tab = resolveLatestTab(transaction, tabId);
  if (tab) return tab.state === "open" ? tab : openLateLinesTab(transaction, tab, context);

  if (destination.type === "existingTab") return transaction.getOrReject(tabCollection, tabId);
  if (destination.type === "dineIn") {
    const fields = { id: tabId, covers: destination.covers, source: "pos" } as const;
    const table = transaction.get(tableCollection, destination.tableId);
    if (table) return openTableTab(transaction, table, fields, context);
    // The table was removed while the send was queued.
    return createTab(
      transaction,
      { ...fields, type: "dineIn", label: `#${ticketNumber}`, needsReview: true },
      context,
    );
  }
  const { customerName, phone } = destination;
  if (phone) transaction.create(tabContactCollection, { id: tabId, phone });
  return createTab(
    transaction,
    { id: tabId, type: "takeaway", source: "pos", label: customerName, customerName },
    context,
  );
}

function enforceOpeningHours(
  transaction: Transaction,
  order: SendOrder,
  context: CommandContext,
): CheckResult {
  if (order.lines.every((line) => isWithinOpeningHours(transaction, line, context))) return "passed";
  if (order.consumedLineIds.length > 0) return "bypassed";
  if (!order.overridesHours) throw new RejectionError("pos.restaurantClosed");
  assertPermission(context.actor, "hours.override");
  return "overridden";
}

function isLineConsumed(view: Transaction, lineId: string): boolean {
  const line = view.get(orderLineCollection, lineId);
  if (!line) return false;
  const lastPaidAt = view.get(tabCollection, line.tabId)?.lastPaidAt ?? null;
  return (
    line.printCount > 0 || line.status === "served" || (lastPaidAt !== null && lastPaidAt >= line.createdAt)
  );
}

export const sendOrderCommand = defineCommand({
  type: "pos.sendOrder",
  schema: sendOrderSchema,
  permission: "orders.take",
  canQueueOffline: true,
  isUrgent: true,
  getPrefetchQueries: ({ tabId, destination, lines, prefetchStockItemIds }) => [
    createDocumentQuery(tabCollection, tabId),
    ...(destination.type === "dineIn" ? [createDocumentQuery(tableCollection, destination.tableId)] : []),
    ...getPricingQueries(lines),
    ...getStockQueries(prefetchStockItemIds),
  ],
  preparePayload: (order, view) => ({
    ...order,
    consumedLineIds: order.lines.map(({ id }) => id).filter((id) => isLineConsumed(view, id)),
    prefetchStockItemIds: listStockItemIds(view, order.lines),
  }),
  execute(transaction, order, context): { tabId: string; returnedLineIds: string[] } {
    const checkResults = [
      enforceTableAssignment(transaction, order, context),
      enforceOpeningHours(transaction, order, context),
    ];
    const tab = getOrOpenTab(transaction, order, context);
    if (checkResults.includes("bypassed")) updateTab(transaction, tab.id, { needsReview: true });
    if (checkResults.some((result) => result !== "passed")) {
      context.recordAudit({ subject: tab.label, reason: null, amount: null });
    }
    const returnedLines = sendLines(transaction, { ...order, tabId: tab.id }, context);
    return { tabId: tab.id, returnedLineIds: returnedLines.map(({ id }) => id) };
  },
});
