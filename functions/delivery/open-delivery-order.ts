import { compact, sumBy } from "es-toolkit";
import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { getMinorUnitsPerMajor, scaleAmount } from "@/core/common/money";
import {
  platformOrderSchema,
  type PlatformItem,
  type PlatformOrder,
} from "@/core/delivery/models/platform-order.model";

/** The standard allows four decimals. */
const DECIMAL_SCALE = 10_000;
const MAX_DISPLAY_ID_LENGTH = 12;
const COUNT_UNIT = "UN";

const decimalSchema = z.number().min(0).max(LIMITS.amount);
const priceSchema = z.object({ value: decimalSchema, currency: z.string() });
const optionalTextSchema = z.string().trim().catch("");

const optionSchema = z.object({
  name: z.string().trim(),
  unit: z.string().catch(COUNT_UNIT),
  quantity: z.number().positive(),
  totalPrice: priceSchema,
  specialInstructions: optionalTextSchema,
});
const itemSchema = optionSchema.extend({
  externalCode: idSchema.nullable().catch(null),
  options: z.array(optionSchema).nullish(),
});
const feeSchema = z.object({
  name: z.string().trim(),
  type: z.string(),
  receivedBy: z.string(),
  price: priceSchema,
});
const discountSchema = z.object({
  sponsorshipValues: z.array(z.object({ name: z.string(), amount: priceSchema })),
});

/** The fields of the standard's `Order` that Parosa uses. */
const orderSchema = z.object({
  displayId: z.string().trim(),
  orderTiming: z.string().catch("INSTANT"),
  preparationStartDateTime: optionalTextSchema,
  extraInfo: optionalTextSchema,
  customer: z.object({ name: optionalTextSchema }).nullish(),
  delivery: z.object({ deliveredBy: z.string() }).nullish(),
  items: z.array(itemSchema),
  otherFees: z.array(feeSchema).nullish(),
  discounts: z.array(discountSchema).nullish(),
  payments: z.object({ pending: decimalSchema }),
});

function convertToMinorUnits(value: number, currency: string): number {
  return scaleAmount(Math.round(value * DECIMAL_SCALE), getMinorUnitsPerMajor(currency), DECIMAL_SCALE);
}

/** It never splits a surrogate pair. */
function truncateText(text: string, maxLength: number = LIMITS.nameLength): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

function formatOptionName({ name, quantity, unit }: z.infer<typeof optionSchema>): string {
  if (unit !== COUNT_UNIT) return `${quantity} ${unit} ${name}`;
  return quantity === 1 ? name : `${quantity} × ${name}`;
}

function isCountable({ unit, quantity }: z.infer<typeof itemSchema>): boolean {
  return unit === COUNT_UNIT && Number.isInteger(quantity);
}

/** `qty * unitPrice + remainder` equals the item's total price in minor units. */
function divideItemPrice(
  item: z.infer<typeof itemSchema>,
  currency: string,
): { qty: number; unitPrice: number; remainder: number } {
  const qty = isCountable(item) ? item.quantity : 1;
  const totalPrice = convertToMinorUnits(item.totalPrice.value, currency);
  return { qty, unitPrice: Math.floor(totalPrice / qty), remainder: totalPrice % qty };
}

/** A weight, a volume or a fraction becomes one portion, with the measure in its note. */
function convertItem(item: z.infer<typeof itemSchema>, currency: string): PlatformItem {
  const options = item.options ?? [];
  const { qty, unitPrice } = divideItemPrice(item, currency);
  const measure = isCountable(item) ? "" : `${item.quantity} ${item.unit}`;
  const instructions = [item, ...options].map(({ specialInstructions }) => specialInstructions);
  return {
    code: item.externalCode,
    name: truncateText(item.name),
    qty,
    unitPrice,
    options: options.map((option) => ({
      name: truncateText(formatOptionName(option)),
      amount: convertToMinorUnits(option.totalPrice.value, currency),
    })),
    note: truncateText(compact([measure, ...instructions]).join(" · "), LIMITS.descriptionLength),
  };
}

/** The fees that the restaurant receives, followed by the remainders of the unit prices. */
function convertFees(order: z.infer<typeof orderSchema>, currency: string): PlatformOrder["fees"] {
  const ownFees = (order.otherFees ?? [])
    .filter(({ type, receivedBy }) => receivedBy === "MERCHANT" && type !== "TIP")
    .map(({ name, price }) => ({
      name: truncateText(name),
      amount: convertToMinorUnits(price.value, currency),
    }));
  const remainder = sumBy(order.items, (item) => divideItemPrice(item, currency).remainder);
  return remainder > 0 ? [...ownFees, { name: "Rounding", amount: remainder }] : ownFees;
}

function convertOrder(order: z.infer<typeof orderSchema>, currency: string): PlatformOrder {
  const ownDiscounts = (order.discounts ?? [])
    .flatMap(({ sponsorshipValues }) => sponsorshipValues)
    .filter(({ name }) => name !== "MARKETPLACE");
  const isCollectedByRider = order.delivery?.deliveredBy === "MARKETPLACE";
  return {
    displayId: order.displayId.replace(/^#/, "").slice(-MAX_DISPLAY_ID_LENGTH),
    customerName: truncateText(order.customer?.name ?? "") || null,
    note: truncateText(order.extraInfo, LIMITS.descriptionLength),
    items: order.items.map((item) => convertItem(item, currency)),
    fees: convertFees(order, currency),
    discount: sumBy(ownDiscounts, ({ amount }) => convertToMinorUnits(amount.value, currency)),
    amountToCollect: isCollectedByRider ? 0 : convertToMinorUnits(order.payments.pending, currency),
    scheduledAt: order.orderTiming === "INSTANT" ? null : Date.parse(order.preparationStartDateTime),
  };
}

export function parseOpenDeliveryOrder(body: unknown, currency: string): z.ZodSafeParseResult<PlatformOrder> {
  return orderSchema
    .refine(
      ({ items }) => items.every(({ totalPrice }) => totalPrice.currency === currency),
      `Prices must be in ${currency}`,
    )
    .transform((order) => convertOrder(order, currency))
    .pipe(platformOrderSchema)
    .safeParse(body);
}
