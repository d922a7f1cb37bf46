import { createQuery, type Query } from "@/core/common/query";
import { menuItemCollection, type MenuItem } from "@/core/menu/models/menu-item.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { deliveryLinkCollection, type PlatformId } from "../models/delivery-link.model";
import { deliveryOrderCollection, type DeliveryOrder } from "../models/delivery-order.model";

const RECENT_ORDER_COUNT = 20;
const MAX_UNKNOWN_LINES = 200;

export const deliveryLinksQuery = createQuery(deliveryLinkCollection, { storageKey: "deliveryLinks" });

export const waitingDeliveryOrdersQuery = createQuery(deliveryOrderCollection, {
  where: [["status", "==", "waiting"]],
  storageKey: "waitingDeliveryOrders",
});

export const recentDeliveryOrdersQuery = createQuery(deliveryOrderCollection, {
  orderBy: ["changedAt", "desc"],
  limit: RECENT_ORDER_COUNT,
});

export const unknownLinesQuery = createQuery(orderLineCollection, {
  where: [["reviewFlag", "==", "unknownItem"]],
  limit: MAX_UNKNOWN_LINES,
});

export function getOpenReportOrdersQuery(platform: PlatformId): Query<DeliveryOrder> {
  return createQuery(deliveryOrderCollection, {
    where: [
      ["platform", "==", platform],
      ["hasOpenReports", "==", true],
    ],
  });
}

export function getMenuItemsByNameQuery(name: string): Query<MenuItem> {
  return createQuery(menuItemCollection, { where: [["name", "==", name]] });
}
