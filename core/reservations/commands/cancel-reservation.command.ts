import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { reservationCollection } from "../models/reservation.model";
import { assertIsBooked } from "../rules/reservation-status";

export const cancelReservationCommand = defineCommand({
  type: "reservations.cancel",
  schema: z.strictObject({ id: idSchema }),
  permission: "reservations.manage",
  canQueueOffline: true,
  execute(transaction, { id }): void {
    assertIsBooked(transaction.getOrReject(reservationCollection, id));
    transaction.update(reservationCollection, id, { status: "cancelled" });
  },
});
