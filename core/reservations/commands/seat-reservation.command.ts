import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { openTableTab } from "@/core/orders/rules/open-tab";
import { tableCollection } from "@/core/tables/models/table.model";
import { reservationCollection } from "../models/reservation.model";
import { assertIsBooked } from "../rules/reservation-status";

/** Unlike `openTableCommand`, it never joins an open tab: that tab belongs to another party. */
export const seatReservationCommand = defineCommand({
  type: "reservations.seat",
  schema: z.strictObject({ id: idSchema, tableId: idSchema, tabId: idSchema }),
  permission: "reservations.manage",
  canQueueOffline: true,
  getPrefetchQueries: ({ id, tableId }) => [
    createDocumentQuery(reservationCollection, id),
    createDocumentQuery(tableCollection, tableId),
  ],
  execute(transaction, { id, tableId, tabId }, context): void {
    const reservation = transaction.getOrReject(reservationCollection, id);
    assertIsBooked(reservation);
    const table = transaction.getOrReject(tableCollection, tableId);
    if (table.currentTabId) throw new RejectionError("reservations.tableOccupied", { label: table.label });
    openTableTab(transaction, table, { id: tabId, covers: reservation.partySize, source: "pos" }, context);
    transaction.update(reservationCollection, id, { status: "seated", tableId });
  },
});
