import { randomBytes } from "node:crypto";
import { range } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import { categoryCollection } from "@/core/menu/models/category.model";
import { menuItemCollection, type MenuItem } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { tableCollection, type Table } from "@/core/tables/models/table.model";

export function createTestId() {
  return randomBytes(10).toString("hex");
}

const PORTION_GROUP = {
  id: "portion",
  name: "Portion",
  required: true,
  min: 1,
  max: 1,
  options: [
    { name: "Half", priceDelta: 0 },
    { name: "Full", priceDelta: 12_000 },
  ],
};

const SAMPLE_DISHES = [
  { id: "tikka", name: "Paneer Tikka", basePrice: 20_000, station: "Grill", categoryId: "mains" },
  { id: "naan", name: "Butter Naan", basePrice: 5000, station: "Grill", categoryId: "mains" },
  { id: "dal", name: "Dal Makhani", basePrice: 25_000, station: "Kitchen", categoryId: "mains" },
  {
    id: "biryani",
    name: "Chicken Biryani",
    basePrice: 18_000,
    station: "Kitchen",
    categoryId: "mains",
    modifierGroups: [PORTION_GROUP],
  },
  { id: "lassi", name: "Sweet Lassi", basePrice: 10_000, station: "Bar", categoryId: "drinks" },
  { id: "cola", name: "Cola", basePrice: 6000, station: "Bar", categoryId: "drinks" },
];

export function addMenuItem(
  transaction: Transaction,
  fields: Pick<MenuItem, "id" | "name" | "basePrice"> & Partial<MenuItem>,
) {
  return transaction.create(
    menuItemCollection,
    menuItemCollection.schema.parse({ categoryId: "mains", station: "Kitchen", ...fields }),
  );
}

export function addTable(transaction: Transaction, number: number, fields: Partial<Table> = {}) {
  const defaults = { id: `table-${number}`, label: String(number), seats: 4, qrToken: createTestId() };
  return transaction.create(tableCollection, tableCollection.schema.parse({ ...defaults, ...fields }));
}

/** Links `itemId` to a new stock item `<itemId>-stock` that holds `portionCount` portions. */
export function linkStock(transaction: Transaction, itemId: string, portionCount: number) {
  const { name } = transaction.update(menuItemCollection, itemId, {
    stockItemId: `${itemId}-stock`,
    stockMilliPerUnit: 1000,
  });
  const fields = {
    id: `${itemId}-stock`,
    name,
    unit: "portions",
    qtyMilli: portionCount * 1000,
    thresholdMilli: 1000,
  };
  transaction.create(stockItemCollection, stockItemCollection.schema.parse(fields));
}

/** Two categories, six dishes and tables `table-1` to `table-6`. */
export function addSampleData(transaction: Transaction) {
  transaction.create(
    categoryCollection,
    categoryCollection.schema.parse({ id: "mains", name: "Mains", sortIndex: 0 }),
  );
  transaction.create(
    categoryCollection,
    categoryCollection.schema.parse({ id: "drinks", name: "Drinks", sortIndex: 1 }),
  );
  for (const dish of SAMPLE_DISHES) addMenuItem(transaction, dish);
  for (const number of range(1, 7)) addTable(transaction, number);
}

/** The default `addedAt` is in the far future, which the server clamps to its own current time. */
export function buildLine(itemId: string, fields: Partial<LineRequest> = {}): LineRequest {
  return {
    id: createTestId(),
    itemId,
    name: itemId,
    qty: 1,
    course: 1,
    selections: [],
    note: "",
    addedAt: 8e12,
    ...fields,
  };
}

/** The payload of `sendOrderCommand` for a table. It opens the tab if needed. */
export function buildTableOrder(tabId: string, lines: LineRequest[], tableId = "table-1") {
  return { tabId, destination: { type: "dineIn" as const, tableId, covers: 2 }, ticketNumber: "A1", lines };
}

export function buildTakeawayOrder(tabId: string, lines: LineRequest[]) {
  return {
    tabId,
    destination: { type: "takeaway" as const, customerName: "Guest", phone: "" },
    ticketNumber: "A1",
    lines,
  };
}

/** The payload of `takePaymentCommand`. */
export function buildCashPayment(tabId: string, amount: number, tendered = amount) {
  return { paymentId: createTestId(), tabId, amount, tender: { method: "cash" as const, tendered } };
}
