import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { DEFAULT_BILL_SETTINGS } from "../models/bill-settings.model";
import { invoiceCollection } from "../models/bill.model";
import { billSettingsQuery } from "../queries/payment.queries";
import { buildBill } from "./build-bill";

/** A server-only step after `applyLedger`. It stores the bill of each tab that has just got its invoice number. */
export function issueInvoices(transaction: Transaction, { restaurantId, now }: CommandContext): void {
  for (const { before, after: tab } of transaction.getChangesIn(tabCollection)) {
    if (!tab?.invoiceNumber || before?.invoiceNumber) continue;
    const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
    const [settings = DEFAULT_BILL_SETTINGS] = transaction.query(billSettingsQuery);
    const lines = transaction.query(getTabLinesQuery(tab.id));
    transaction.create(invoiceCollection, buildBill({ restaurant, settings, tab, lines, now }));
  }
}
