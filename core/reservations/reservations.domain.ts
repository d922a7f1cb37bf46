import type { Domain } from "@/core/common/domain";
import { cancelReservationCommand } from "./commands/cancel-reservation.command";
import { markNoShowCommand } from "./commands/mark-no-show.command";
import { restoreReservationCommand } from "./commands/restore-reservation.command";
import { saveReservationCommand } from "./commands/save-reservation.command";
import { seatReservationCommand } from "./commands/seat-reservation.command";
import { reservationCollection, reservationContactCollection } from "./models/reservation.model";

export const reservationsDomain: Domain = {
  collections: [reservationCollection, reservationContactCollection],
  commands: [
    saveReservationCommand,
    seatReservationCommand,
    markNoShowCommand,
    cancelReservationCommand,
    restoreReservationCommand,
  ],
};
