import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { reservationCollection } from "../models/reservation.model";

/** Undoes a cancellation or a no-show. */
export const restoreReservationCommand = defineCommand({
  type: "reservations.restore",
  schema: z.strictObject({ id: idSchema }),
  permission: "reservations.manage",
  canQueueOffline: true,
  execute(transaction, { id }): void {
    const { status, name } = transaction.getOrReject(reservationCollection, id);
    if (status === "seated") throw new RejectionError("reservations.seated", { name });
    transaction.update(reservationCollection, id, { status: "booked" });
  },
});
