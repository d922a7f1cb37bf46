import { SINGLETON_ID } from "@/core/common/collection";
import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import {
  billSettingsCollection,
  billSettingsInputSchema,
  DEFAULT_BILL_SETTINGS,
} from "../models/bill-settings.model";
import { billSettingsQuery } from "../queries/payment.queries";

export const saveBillSettingsCommand = defineCommand({
  type: "bill.saveSettings",
  schema: billSettingsInputSchema,
  permission: "restaurant.edit",
  canQueueOffline: false,
  getPrefetchQueries: () => [billSettingsQuery],
  execute(transaction, { roundsTotals, ...settings }, context): void {
    const { taxPct } = transaction.update(restaurantCollection, context.restaurantId, { roundsTotals });
    if (settings.isComposition && taxPct > 0) throw new RejectionError("bill.compositionHasTax");
    const [previous = DEFAULT_BILL_SETTINGS] = transaction.query(billSettingsQuery);
    transaction.set(billSettingsCollection, { ...settings, id: SINGLETON_ID });
    // The UPI ID decides whose account receives the money.
    if (settings.upiId && settings.upiId !== previous.upiId) {
      context.recordAudit({ subject: settings.upiId, reason: null, amount: null });
    }
  },
});
