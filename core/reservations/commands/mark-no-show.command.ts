import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { reservationCollection } from "../models/reservation.model";
import { assertIsBooked, getNoShowTime, NO_SHOW_GRACE_MINUTES } from "../rules/reservation-status";

export const markNoShowCommand = defineCommand({
  type: "reservations.markNoShow",
  schema: z.strictObject({ id: idSchema }),
  permission: "reservations.manage",
  canQueueOffline: true,
  execute(transaction, { id }, { issuedAt }): void {
    const reservation = transaction.getOrReject(reservationCollection, id);
    assertIsBooked(reservation);
    if (issuedAt < getNoShowTime(reservation)) {
      throw new RejectionError("reservations.tooEarlyForNoShow", { minutes: NO_SHOW_GRACE_MINUTES });
    }
    transaction.update(reservationCollection, id, { status: "noShow" });
  },
});
