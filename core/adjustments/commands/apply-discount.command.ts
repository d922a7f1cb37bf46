import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { amountSchema, idSchema, reasonSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection } from "@/core/orders/models/tab.model";
import { updateTab } from "@/core/orders/rules/update-tab";
import { getTabForDiscountChange } from "../rules/discounted-tab";

export const discountPercentSchema = z.number().min(0.01).max(100).multipleOf(0.01);

/** Replaces the tab's discount, which is deducted before tax. */
export const applyDiscountCommand = defineCommand({
  type: "orders.applyDiscount",
  schema: z.strictObject({
    tabId: idSchema,
    discountRule: z.discriminatedUnion("kind", [
      z.strictObject({ kind: z.literal("percent"), value: discountPercentSchema, reason: reasonSchema }),
      z.strictObject({ kind: z.literal("amount"), value: amountSchema.min(1), reason: reasonSchema }),
    ]),
  }),
  permission: "orders.adjust",
  canQueueOffline: true,
  getPrefetchQueries: ({ tabId }) => [createDocumentQuery(tabCollection, tabId)],
  execute(transaction, { tabId, discountRule }, context): void {
    const { kind, value, reason } = discountRule;
    const tab = getTabForDiscountChange(transaction, tabId);
    if (kind === "amount" && value > tab.subtotal) throw new RejectionError("orders.discountTooLarge");

    const { discount } = updateTab(transaction, tab.id, { discountRule });
    const subject = kind === "percent" ? `${tab.label} · ${value}%` : tab.label;
    context.recordAudit({ subject, reason, amount: discount });
  },
});
