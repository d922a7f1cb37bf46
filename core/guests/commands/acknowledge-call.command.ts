import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { guestCallCollection } from "../models/guest-call.model";

export const acknowledgeCallCommand = defineCommand({
  type: "guests.acknowledgeCall",
  schema: z.strictObject({ id: idSchema }),
  permission: "orders.take",
  canQueueOffline: true,
  execute(transaction, { id }, { actor, issuedAt }): void {
    if (transaction.getOrReject(guestCallCollection, id).ackBy !== null) return;
    transaction.update(guestCallCollection, id, { ackBy: actor.id, ackAt: issuedAt });
  },
});
