import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import type { Tab } from "@/core/orders/models/tab.model";
import { getOpenTabOrReject } from "@/core/orders/rules/update-tab";

/** Rejects if `tabId` was merged, because the change was chosen for a bill that is now part of a larger one. */
export function getTabForDiscountChange(transaction: Transaction, tabId: string): Tab {
  const tab = getOpenTabOrReject(transaction, tabId);
  if (tab.id !== tabId) throw new RejectionError("orders.tabMerged");
  return tab;
}
