import { z } from "zod";
import { defineCommand, type CommandContext } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { SECOND_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { coversSchema } from "@/core/orders/commands/open-table.command";
import type { Tab } from "@/core/orders/models/tab.model";
import { openLateLinesTab, openTableTab } from "@/core/orders/rules/open-tab";
import { sendLines } from "@/core/orders/rules/send-lines";
import { formatTicketNumber } from "@/core/orders/rules/ticket-number";
import { resolveLatestTab, updateTab } from "@/core/orders/rules/update-tab";
import { tableCollection } from "@/core/tables/models/table.model";
import { guestOrderCollection, type GuestOrder } from "../models/guest-order.model";
import { recordDecision } from "../rules/record-decision";

/** The order follows its party's tab through moves and merges, and never joins the next party's. */
function getOrOpenPartyTab(
  transaction: Transaction,
  order: GuestOrder,
  covers: number,
  context: CommandContext,
): Tab {
  const tab = order.tabId ? resolveLatestTab(transaction, order.tabId) : null;
  if (tab) return tab.state === "open" ? tab : openLateLinesTab(transaction, tab, context);
  const table = transaction.getOrReject(tableCollection, order.tableId);
  // The id derives from the order, so two devices that accept concurrently predict the same tab.
  return openTableTab(transaction, table, { id: `qr-${order.id}`, covers, source: "qr" }, context);
}

export const acceptGuestOrderCommand = defineCommand({
  type: "guests.acceptOrder",
  /** `covers` applies only if the order opens a tab. */
  schema: z.strictObject({ id: idSchema, covers: coversSchema.default(1) }),
  permission: "orders.take",
  canQueueOffline: false,
  execute(transaction, { id, covers }, context): void {
    const order = transaction.getOrReject(guestOrderCollection, id);
    if (order.status === "accepted") return;
    if (order.status === "declined") throw new RejectionError("guests.alreadyDeclined");
    recordDecision(transaction, order, "accepted", context);

    const tabId = getOrOpenPartyTab(transaction, order, covers, context).id;
    const ticketNumber = formatTicketNumber(order.id, Math.floor(order.createdAt / SECOND_MS));
    const returnedLines = sendLines(
      transaction,
      { tabId, ticketNumber, lines: order.lines, consumedLineIds: [] },
      context,
    );
    updateTab(transaction, tabId, { hasQrOrder: true });
    transaction.update(guestOrderCollection, id, {
      tabId,
      returnedLineIds: returnedLines.map((line) => line.id),
    });
  },
});
