import { randomUUID } from "node:crypto";
import { randomInt, sample, sampleSize } from "es-toolkit";
import { applyDiscountCommand } from "@/core/adjustments/commands/apply-discount.command";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import type { Role } from "@/core/common/permissions";
import { acknowledgeVoidsCommand } from "@/core/kitchen/commands/acknowledge-voids.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import type { LineStatus } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { createTab, openTableTab } from "@/core/orders/rules/open-tab";
import type { OrderChannel } from "@/core/orders/rules/order-channel";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { paymentCollection, type Payment, type PaymentMethod } from "@/core/payments/models/payment.model";
import { settlePayment } from "@/core/payments/rules/settle-payment";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import type { CommandBody } from "@/functions/commands/plan-command";
import type { HistoryRecorder } from "./history-recorder";

// A repeated entry is sampled more often.
const CHANNELS: OrderChannel[] = [
  "dineIn",
  "dineIn",
  "dineIn",
  "dineIn",
  "dineIn",
  "dineIn",
  "dineIn",
  "takeaway",
  "takeaway",
  "qr",
  "deliveryA",
  "deliveryA",
  "deliveryB",
];
const WAITER_ROLES: Role[] = ["waiter", "waiter", "waiter", "captain", "captain", "manager"];
const POPULAR_ITEM_IDS = [
  "butter-chicken",
  "butter-chicken",
  "chicken-biryani",
  "dal-makhani",
  "paneer-tikka",
];
const METHODS = ["cash", "cash", "card", "upi", "upi", "upi"] as const;
const PLATFORM_NAMES: Partial<Record<OrderChannel, string>> = {
  deliveryA: "Delivery A",
  deliveryB: "Delivery B",
};

const ADJUSTMENT_PROBABILITY = 0.04;
const REFUND_PROBABILITY = 0.01;

interface Visit {
  tabId: string;
  role: Role;
  lines: LineRequest[];
}

function createLines(recorder: HistoryRecorder): LineRequest[] {
  const popularItem = recorder.getDocument(menuItemCollection, sample(POPULAR_ITEM_IDS));
  const otherItems = sampleSize(recorder.listDocuments(menuItemCollection), randomInt(1, 4));
  return [popularItem, ...otherItems].map(({ id, name, modifierGroups }) => ({
    id: randomUUID(),
    itemId: id,
    name,
    qty: randomInt(1, 4),
    course: 1,
    selections: modifierGroups
      .filter(({ required }) => required)
      .map((group) => ({ groupId: group.id, optionName: sample(group.options).name })),
    note: "",
    addedAt: recorder.now,
  }));
}

/** Only the server opens QR and delivery tabs, so this calls the rules that it calls. */
function createOpenTabBody(id: string, channel: OrderChannel, table: Table): CommandBody<void> {
  return (transaction, context) => {
    const orderNumber = String(randomInt(1000, 10_000));
    if (channel === "dineIn" || channel === "qr") {
      const source = channel === "qr" ? "qr" : "pos";
      openTableTab(transaction, table, { id, source, covers: randomInt(2, table.seats + 1) }, context);
    } else if (channel === "takeaway") {
      const label = `Counter ${orderNumber}`;
      createTab(transaction, { id, type: "takeaway", source: "pos", label, customerName: label }, context);
    } else {
      const waiterName = PLATFORM_NAMES[channel];
      const platformFields = { externalId: orderNumber, waiterId: channel, waiterName, taxPct: 0 };
      const label = `${waiterName} #${orderNumber}`;
      createTab(transaction, { id, type: "delivery", source: channel, label, ...platformFields }, context);
    }
  };
}

/** Opens a tab, sends its order and advances the lines to `status`. */
export function startVisit(
  recorder: HistoryRecorder,
  channel: OrderChannel,
  table: Table,
  status: LineStatus,
): Visit {
  const visit = { tabId: randomUUID(), role: sample(WAITER_ROLES), lines: createLines(recorder) };
  const { tabId, role, lines } = visit;
  recorder.runCommandBody(role, "floor.openTable", createOpenTabBody(tabId, channel, table));
  const ticketNumber = `DM${randomInt(1, 100)}`;
  recorder.runCommand(role, sendOrderCommand, {
    tabId,
    lines,
    ticketNumber,
    destination: { type: "existingTab" },
  });
  advanceVisit(recorder, visit, status);
  return visit;
}

function advanceVisit(recorder: HistoryRecorder, { lines }: Visit, status: LineStatus): void {
  recorder.runCommand("manager", advanceLinesCommand, { lineIds: lines.map(({ id }) => id), status });
}

function applyOccasionalAdjustments(recorder: HistoryRecorder, { tabId, lines }: Visit): void {
  const { id: lineId, qty } = sample(lines);
  if (Math.random() < ADJUSTMENT_PROBABILITY) {
    recorder.runCommand("manager", voidLineCommand, { lineId, qty, reason: "Guest changed the order" });
    recorder.runCommand("kitchen", acknowledgeVoidsCommand, { lineIds: [lineId] });
  } else if (Math.random() < ADJUSTMENT_PROBABILITY) {
    recorder.runCommand("manager", compLineCommand, { lineId, qty, reason: "Long wait" });
  } else if (Math.random() < ADJUSTMENT_PROBABILITY) {
    recorder.runCommand("manager", applyDiscountCommand, {
      tabId,
      discountRule: { kind: "percent", value: 10, reason: "Regular guest" },
    });
  }
}

function settleVisit(recorder: HistoryRecorder, { tabId, role }: Visit, method: PaymentMethod): Payment {
  const id = randomUUID();
  const {
    balance: amount,
    label: tabLabel,
    waiterId,
    waiterName,
  } = recorder.getDocument(tabCollection, tabId);
  const tender =
    method === "cash" ? { tendered: amount } : { providerRef: String(randomInt(100_000, 1_000_000)) };
  const payment = paymentCollection.schema.parse({
    ...tender,
    id,
    tabId,
    tabLabel,
    method,
    amount,
    status: "pending",
    takenBy: waiterId,
    takenByName: waiterName,
    createdAt: recorder.now,
  });
  recorder.runCommandBody(role, "payments.takePayment", (transaction) =>
    settlePayment(transaction, payment, recorder.now),
  );
  return payment;
}

/** Plays one random order from `openedAt` until it is served and paid at `paidAt`. */
export function playVisit(recorder: HistoryRecorder, openedAt: number, paidAt: number): void {
  const channel = sample(CHANNELS);
  const method = channel in PLATFORM_NAMES ? "platform" : sample(METHODS);
  recorder.now = openedAt;
  const visit = startVisit(recorder, channel, sample(recorder.listDocuments(tableCollection)), "pending");
  if (method !== "platform") applyOccasionalAdjustments(recorder, visit);
  recorder.now = paidAt;
  advanceVisit(recorder, visit, "served");
  const payment = settleVisit(recorder, visit, method);
  if (method !== "platform" && Math.random() < REFUND_PROBABILITY) {
    recorder.runCommand("manager", refundSaleCommand, {
      refundId: randomUUID(),
      paymentId: payment.id,
      amount: Math.ceil(payment.amount / 4),
      method,
      reason: "A dish was cold",
    });
  }
}
