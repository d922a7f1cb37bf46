import { SINGLETON_ID } from "@/core/common/collection";
import { createDocumentQuery, createQuery, type Query } from "@/core/common/query";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import { guestCallCollection, type GuestCall } from "../models/guest-call.model";
import { guestOrderCollection, type GuestOrder } from "../models/guest-order.model";
import { qrSettingsCollection } from "../models/qr-settings.model";

export const openGuestCallsQuery = createQuery(guestCallCollection, {
  where: [["ackBy", "==", null]],
  storageKey: "openGuestCalls",
});

export const pendingGuestOrdersQuery = createQuery(guestOrderCollection, {
  where: [["status", "==", "pending"]],
  storageKey: "pendingGuestOrders",
});

export const qrSettingsQuery = createDocumentQuery(qrSettingsCollection, SINGLETON_ID, "qrSettings");

export function getOpenTableCallsQuery(tableId: string): Query<GuestCall> {
  return createQuery(guestCallCollection, {
    where: [
      ["tableId", "==", tableId],
      ["ackBy", "==", null],
    ],
  });
}

export function getPendingTableOrdersQuery(tableId: string): Query<GuestOrder> {
  return createQuery(guestOrderCollection, {
    where: [
      ["tableId", "==", tableId],
      ["status", "==", "pending"],
    ],
  });
}

export function getTableByTokenQuery(token: string): Query<Table> {
  return createQuery(tableCollection, { where: [["qrToken", "==", token]], limit: 1 });
}
