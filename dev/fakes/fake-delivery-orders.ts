import { randomInt, randomUUID } from "node:crypto";
import { sumBy } from "es-toolkit";

interface FakeItem {
  name: string;
  /** In rupees. */
  price: number;
  quantity?: number;
  externalCode?: string;
  specialInstructions?: string;
}

export interface FakeOrderOptions {
  displayId?: string;
  items?: FakeItem[];
  /** Who takes the customer's money. The default is `online`. */
  collector?: "online" | "rider" | "restaurant";
  /** Replaces fields of the standard's `Order`. */
  overrides?: object;
}

const DEFAULT_ITEMS: FakeItem[] = [
  { name: "Paneer Tikka", price: 310.5, quantity: 2, specialInstructions: "Less spicy" },
  { name: "Sweet Lassi", price: 120 },
];

const DELIVERY_ADDRESS = {
  country: "IN",
  state: "IN-MH",
  city: "Mumbai",
  district: "Bandra West",
  street: "Hill Road",
  number: "12",
  formattedAddress: "12 Hill Road, Bandra West, Mumbai",
  postalCode: "400050",
  coordinates: { latitude: 19.05, longitude: 72.83 },
};

export const ORDER_PRESETS: Record<string, FakeOrderOptions> = {
  Prepaid: {},
  "Cash to the rider": { collector: "rider" },
  "Cash at our counter": { collector: "restaurant" },
  "Unknown item": { items: [...DEFAULT_ITEMS, { name: "Dal Makhani Combo", price: 349 }] },
  "More than is in stock": { items: [{ name: "Cola", price: 70, quantity: 60 }] },
  Scheduled: { overrides: { orderTiming: "ONDEMAND" } },
  Malformed: { overrides: { items: null } },
};

export function buildPrice(value: number): { value: number; currency: string } {
  return { value, currency: "INR" };
}

/** Builds an `Order` of the Open Delivery standard. */
export function buildFakeOrder(
  storeId: string,
  {
    displayId = String(randomInt(1000, 10_000)),
    items = DEFAULT_ITEMS,
    collector = "online",
    overrides,
  }: FakeOrderOptions = {},
): { id: string; displayId: string } & Record<string, unknown> {
  const createdAt = new Date().toISOString();
  const total = sumBy(items, ({ price, quantity = 1 }) => price * quantity);
  const isPrepaid = collector === "online";
  const method = isPrepaid
    ? { type: "PREPAID", method: "DIGITAL_WALLET" }
    : { type: "PENDING", method: "CASH", changeFor: total };
  const handover =
    collector === "restaurant"
      ? { type: "TAKEOUT", takeout: { mode: "DEFAULT", takeoutDateTime: createdAt } }
      : {
          type: "DELIVERY",
          delivery: {
            deliveredBy: "MARKETPLACE",
            deliveryAddress: DELIVERY_ADDRESS,
            estimatedDeliveryDateTime: createdAt,
          },
        };
  return {
    id: randomUUID(),
    displayId,
    createdAt,
    orderTiming: "INSTANT",
    preparationStartDateTime: createdAt,
    merchant: { id: storeId, name: "Fake store" },
    customer: {
      id: randomUUID(),
      name: "Test Customer",
      phone: { number: "0000000000" },
      ordersCountOnMerchant: 1,
    },
    items: items.map(({ price, quantity = 1, externalCode = "", ...item }) => ({
      ...item,
      id: randomUUID(),
      externalCode,
      unit: "UN",
      quantity,
      unitPrice: buildPrice(price),
      totalPrice: buildPrice(price * quantity),
    })),
    total: {
      itemsPrice: buildPrice(total),
      otherFees: buildPrice(0),
      discount: buildPrice(0),
      orderAmount: buildPrice(total),
    },
    payments: {
      prepaid: isPrepaid ? total : 0,
      pending: isPrepaid ? 0 : total,
      methods: [{ ...buildPrice(total), ...method }],
    },
    ...handover,
    ...overrides,
  };
}
