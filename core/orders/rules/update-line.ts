import type { Transaction } from "@/core/common/transaction";
import { orderLineCollection, type OrderLine } from "../models/order-line.model";
import type { Tab } from "../models/tab.model";
import { isLineInKitchen } from "./line-progress";

type LineTabFields = Pick<
  OrderLine,
  "tabId" | "tabLabel" | "tabType" | "tabSource" | "waiterId" | "waiterName" | "isTabOpen"
>;

/** The fields that a line denormalizes from its tab. */
export function getLineTabFields(tab: Tab): LineTabFields {
  return {
    tabId: tab.id,
    tabLabel: tab.label,
    tabType: tab.type,
    tabSource: tab.source,
    waiterId: tab.waiterId,
    waiterName: tab.waiterName,
    isTabOpen: tab.state === "open",
  };
}

/** Every update of a line uses this function, which keeps `isLive` consistent. */
export function updateLine(transaction: Transaction, lineId: string, fields: Partial<OrderLine>): OrderLine {
  const line = { ...transaction.getOrReject(orderLineCollection, lineId), ...fields };
  return transaction.set(orderLineCollection, { ...line, isLive: line.isTabOpen || isLineInKitchen(line) });
}
