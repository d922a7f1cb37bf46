import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { guestOrderCollection } from "../models/guest-order.model";
import { recordDecision } from "../rules/record-decision";

export const declineGuestOrderCommand = defineCommand({
  type: "guests.declineOrder",
  schema: z.strictObject({ id: idSchema }),
  permission: "orders.take",
  canQueueOffline: false,
  execute(transaction, { id }, context): void {
    const order = transaction.getOrReject(guestOrderCollection, id);
    if (order.status === "declined") return;
    if (order.status === "accepted") throw new RejectionError("guests.alreadyAccepted");
    recordDecision(transaction, order, "declined", context);
    context.recordAudit({ subject: order.tableLabel, reason: null, amount: order.subtotal });
  },
});
