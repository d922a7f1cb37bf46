import { sumBy } from "es-toolkit";
import { z } from "zod";
import { amountSchema, idSchema, nameSchema, timestampSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { getLineAmount } from "@/core/orders/rules/tab-totals";

const MAX_OPTIONS_PER_ITEM = 30;
/** Ten from the platform, and one for the remainders of unit prices. */
const MAX_FEES = 11;

const instructionsSchema = z.string().max(LIMITS.descriptionLength);
const chargeSchema = z.object({ name: nameSchema, amount: amountSchema });

const platformItemSchema = z.object({
  /** The dish id that the platform's menu holds for this item, if any. */
  code: idSchema.nullable(),
  name: nameSchema,
  qty: z.int().min(1).max(LIMITS.lineQuantity),
  /** Includes the options. */
  unitPrice: amountSchema,
  options: z.array(chargeSchema).max(MAX_OPTIONS_PER_ITEM),
  note: instructionsSchema,
});
export type PlatformItem = z.infer<typeof platformItemSchema>;

const orderFieldsSchema = z.object({
  /** The short number that the customer and the rider quote. */
  displayId: nameSchema,
  customerName: nameSchema.nullable(),
  note: instructionsSchema,
  items: z.array(platformItemSchema).min(1).max(LIMITS.linesPerSend),
  /** Only the fees that the restaurant receives. */
  fees: z.array(chargeSchema).max(MAX_FEES),
  /** Only the discount that the restaurant funds. */
  discount: amountSchema,
  /** What the restaurant's own staff collect. It can exceed the total; if it is less, the platform pays the rest. */
  amountToCollect: amountSchema,
  /** When to start cooking, or `null` to start at once. */
  scheduledAt: timestampSchema.nullable(),
});
export type PlatformOrder = z.infer<typeof orderFieldsSchema>;

export function calculateSubtotal({ items, fees }: PlatformOrder): number {
  return sumBy(items, getLineAmount) + sumBy(fees, ({ amount }) => amount);
}

export function calculateOrderTotal(order: PlatformOrder): number {
  return Math.max(0, calculateSubtotal(order) - order.discount);
}

/** The part of `amountToCollect` that exceeds the restaurant's total: the platform's own fees, and tips. */
export function calculateSurcharge(order: PlatformOrder): number {
  return Math.max(0, order.amountToCollect - calculateOrderTotal(order));
}

/** An order in a form that is independent of its platform. Amounts are in minor units. */
export const platformOrderSchema = orderFieldsSchema.refine(
  (order) => calculateSubtotal(order) + calculateSurcharge(order) <= LIMITS.amount,
  `The subtotal must not exceed ${LIMITS.amount}`,
);
