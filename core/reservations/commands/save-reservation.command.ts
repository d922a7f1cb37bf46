import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { addDays, getBusinessDate, getTimestamp } from "@/core/common/time";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { tableCollection } from "@/core/tables/models/table.model";
import {
  reservationCollection,
  reservationContactCollection,
  reservationDetailsSchema,
} from "../models/reservation.model";
import { assertIsBooked } from "../rules/reservation-status";

const MAX_ADVANCE_DAYS = 730;

function assertIsBookableDate(date: string, today: string): void {
  if (date < today || date > addDays(today, MAX_ADVANCE_DAYS)) {
    throw new RejectionError("reservations.dateOutOfRange", { limit: MAX_ADVANCE_DAYS });
  }
}

/** Creates a reservation, or replaces one that is still booked. A deleted table is stored as no table. */
export const saveReservationCommand = defineCommand({
  type: "reservations.save",
  schema: reservationDetailsSchema.extend({ id: idSchema }),
  permission: "reservations.manage",
  canQueueOffline: true,
  execute(transaction, { id, phone, date, minuteOfDay, tableId, ...details }, context): void {
    const restaurant = transaction.getOrReject(restaurantCollection, context.restaurantId);
    const storedReservation = transaction.get(reservationCollection, id);
    const at = getTimestamp(date, minuteOfDay, restaurant.timezone);
    if (storedReservation) assertIsBooked(storedReservation);
    if (at !== storedReservation?.at)
      assertIsBookableDate(date, getBusinessDate(context.issuedAt, restaurant));

    const table = tableId ? transaction.get(tableCollection, tableId) : null;
    transaction.set(reservationCollection, {
      ...details,
      id,
      at,
      status: "booked",
      tableId: table?.id ?? null,
    });
    if (phone) transaction.set(reservationContactCollection, { id, phone, at });
    else transaction.delete(reservationContactCollection, id);
  },
});
