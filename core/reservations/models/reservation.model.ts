import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import {
  idSchema,
  localDateSchema,
  minuteOfDaySchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  timestampSchema,
} from "@/core/common/fields";
import { coversSchema } from "@/core/orders/commands/open-table.command";

/** `date` and `minuteOfDay` are the wall-clock time in the restaurant's timezone. */
export const reservationDetailsSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema,
  partySize: coversSchema,
  date: localDateSchema,
  minuteOfDay: minuteOfDaySchema,
  tableId: idSchema.nullable(),
  note: noteSchema,
});
export type ReservationDetails = z.infer<typeof reservationDetailsSchema>;

const reservationSchema = z.object({
  id: z.string(),
  name: z.string(),
  partySize: z.int(),
  at: timestampSchema,
  status: z.enum(["booked", "seated", "noShow", "cancelled"]),
  /** The assigned table or, once seated, the table that the party took. */
  tableId: z.string().nullable(),
  note: z.string(),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const reservationCollection: Collection<Reservation> = {
  name: "reservations",
  schema: reservationSchema,
  readPermission: "orders.take",
};

const reservationContactSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** A copy of the reservation's time, so that one query loads a day's contacts. */
  at: timestampSchema,
});
export type ReservationContact = z.infer<typeof reservationContactSchema>;

/** The guest's phone number, keyed by reservation id. Waiters can read reservations but not these. */
export const reservationContactCollection: Collection<ReservationContact> = {
  name: "reservationContacts",
  schema: reservationContactSchema,
  readPermission: "reservations.manage",
};
