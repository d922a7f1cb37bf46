import { createQuery, type Query } from "@/core/common/query";
import { orderLineCollection, type OrderLine } from "../models/order-line.model";
import { returnedLineCollection } from "../models/returned-line.model";
import { tabCollection } from "../models/tab.model";

export const openTabsQuery = createQuery(tabCollection, {
  where: [["state", "==", "open"]],
  storageKey: "openTabs",
});

export const liveLinesQuery = createQuery(orderLineCollection, {
  where: [["isLive", "==", true]],
  storageKey: "liveLines",
});

export const returnedLinesQuery = createQuery(returnedLineCollection, { storageKey: "returnedLines" });

export function getTabLinesQuery(tabId: string): Query<OrderLine> {
  return createQuery(orderLineCollection, { where: [["tabId", "==", tabId]] });
}
