import type { Tab } from "@/core/orders/models/tab.model";

/** The part of a tab's total that is not revenue if the tab closes with its current balance. */
export function getWriteOff(tab: Tab): number {
  return Math.max(0, tab.balance);
}
