import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { SECOND_MS } from "@/core/common/time";
import { coversSchema } from "@/core/orders/commands/open-table.command";
import { sendLines } from "@/core/orders/rules/send-lines";
import { formatTicketNumber } from "@/core/orders/rules/ticket-number";
import { updateTab } from "@/core/orders/rules/update-tab";
import { guestOrderCollection } from "../models/guest-order.model";
import { getOrOpenPartyTab } from "../rules/party-tab";
import { recordDecision } from "../rules/record-decision";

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
    const quotedPrices = new Map(order.lines.map((line) => [line.id, line.unitPrice]));
    const returnedLines = sendLines(
      transaction,
      { tabId, ticketNumber, lines: order.lines, consumedLineIds: [], quotedPrices },
      context,
    );
    updateTab(transaction, tabId, { hasQrOrder: true });
    transaction.update(guestOrderCollection, id, {
      tabId,
      returnedLineIds: returnedLines.map((line) => line.id),
    });
  },
});
