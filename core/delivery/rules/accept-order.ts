import { compact } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { getDefaultStation } from "@/core/menu/rules/stations";
import { tabCollection } from "@/core/orders/models/tab.model";
import { addLine, type PricedLine } from "@/core/orders/rules/add-line";
import { createTab } from "@/core/orders/rules/open-tab";
import { updateLine } from "@/core/orders/rules/update-line";
import { closeTab } from "@/core/orders/rules/update-tab";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { settlePayment } from "@/core/payments/rules/settle-payment";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { deliveryOrderCollection, type DeliveryOrder } from "../models/delivery-order.model";
import { calculateSubtotal, calculateSurcharge, type PlatformOrder } from "../models/platform-order.model";
import { matchItems } from "./match-items";
import { formatOrderLabel, getPlatformSource } from "./order-label";

/** Starts the id of each line that bills a fee instead of a dish. */
export function getFeeLineIdPrefix(orderId: string): string {
  return `${orderId}-fee-`;
}

/** The order's own note goes on the first line of each station, so that every ticket shows it once. */
function appendOrderNote(lines: PricedLine[], orderNote: string): PricedLine[] {
  return lines.map((line) => {
    const isFirstAtStation = lines.find(({ station }) => station === line.station) === line;
    return isFirstAtStation ? { ...line, note: compact([line.note, orderNote]).join(" · ") } : line;
  });
}

type BilledFee = PlatformOrder["fees"][number] & { isPassThrough: boolean };

/** Includes the surcharge, so that the tab's balance equals `amountToCollect`. */
function listBilledFees(details: PlatformOrder, platformName: string): BilledFee[] {
  const ownFees = details.fees.map((fee) => ({ ...fee, isPassThrough: false }));
  const amount = calculateSurcharge(details);
  const surcharge = { name: `${platformName} fees and tips`, amount, isPassThrough: true };
  return amount > 0 ? [...ownFees, surcharge] : ownFees;
}

function addOrderLines(
  transaction: Transaction,
  order: DeliveryOrder,
  details: PlatformOrder,
  context: CommandContext,
): void {
  const { stations } = transaction.getOrReject(restaurantCollection, context.restaurantId);
  const defaultStation = getDefaultStation(stations);
  const target = { tabId: order.id, ticketNumber: details.displayId };
  const itemLines = matchItems(transaction, order.platform, details.items).map(
    ({ dish, name, options, unitPrice, qty, note }, index): PricedLine => ({
      id: `${order.id}-item-${index}`,
      itemId: dish?.id ?? null,
      nameSnapshot: dish?.name ?? name,
      modifiers: options.map((option) => ({ groupName: "", name: option.name, priceDelta: option.amount })),
      unitPrice,
      qty,
      note,
      course: 1,
      station: dish?.station ?? defaultStation,
      reviewFlag: dish ? null : "unknownItem",
    }),
  );
  for (const line of appendOrderNote(itemLines, details.note)) addLine(transaction, target, line, context);

  const feeFields = { itemId: null, modifiers: [], note: "", qty: 1, course: 1, reviewFlag: null };
  listBilledFees(details, order.platformName).forEach(({ name, amount, isPassThrough }, index) => {
    const id = `${getFeeLineIdPrefix(order.id)}${index}`;
    const line = { ...feeFields, id, nameSnapshot: name, unitPrice: amount, station: defaultStation };
    addLine(transaction, target, line, context);
    // A served line is billed but is not shown to the kitchen.
    updateLine(transaction, id, { status: "served", isPassThrough });
  });
}

function settlePlatformShare(
  transaction: Transaction,
  tabId: string,
  amountToCollect: number,
  paidAt: number,
): void {
  const tab = transaction.getOrReject(tabCollection, tabId);
  if (tab.total === 0) closeTab(transaction, tabId, paidAt);
  if (tab.total <= amountToCollect) return;
  const payment = paymentCollection.schema.parse({
    id: tabId,
    tabId,
    tabLabel: tab.label,
    method: "platform",
    status: "pending",
    amount: tab.total - amountToCollect,
    takenBy: tab.waiterId,
    takenByName: tab.waiterName,
    createdAt: paidAt,
  });
  settlePayment(transaction, payment, paidAt);
}

/** Opens the order's tab at the platform's prices, sends its lines and records what the platform pays. */
export function acceptOrder(transaction: Transaction, order: DeliveryOrder, context: CommandContext): void {
  const { id, details, platformName } = order;
  if (!details) throw new RejectionError("delivery.orderUnreadable");
  const source = getPlatformSource(order.platform);
  // A discount above the subtotal would reduce the surcharge.
  const discount = Math.min(details.discount, calculateSubtotal(details));
  createTab(
    transaction,
    {
      id,
      type: "delivery",
      source,
      label: formatOrderLabel(order),
      externalId: order.externalId,
      customerName: details.customerName,
      waiterId: source,
      waiterName: platformName,
      // The platform pays the tax and issues the invoice.
      taxPct: 0,
      roundingUnit: 1,
      discountRule: discount > 0 ? { kind: "amount", value: discount, reason: platformName } : null,
    },
    context,
  );
  addOrderLines(transaction, order, details, context);
  settlePlatformShare(transaction, id, details.amountToCollect, context.issuedAt);
  transaction.update(deliveryOrderCollection, id, {
    status: "accepted",
    changedAt: context.now,
    hasOpenReports: true,
  });
}
