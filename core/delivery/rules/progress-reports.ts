import { difference, union } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import { DAY_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { updateTab } from "@/core/orders/rules/update-tab";
import {
  deliveryOrderCollection,
  type DeliveryOrder,
  type ProgressReport,
} from "../models/delivery-order.model";
import { getFeeLineIdPrefix } from "./accept-order";
import { getOrderAuditDetails } from "./order-label";

const REPORT_RETRY_PERIOD_MS = DAY_MS;

export function isLineCooking({ voided, status }: OrderLine): boolean {
  return !voided && (status === "pending" || status === "preparing");
}

function listExpectedReports(transaction: Transaction, order: DeliveryOrder): ProgressReport[] {
  if (order.status === "declined") return ["declined"];
  const dishLines = transaction
    .query(getTabLinesQuery(order.id))
    .filter(({ id }) => !id.startsWith(getFeeLineIdPrefix(order.id)));
  if (dishLines.every(({ voided }) => voided)) return ["declined"];
  return dishLines.some(isLineCooking) ? ["accepted"] : ["accepted", "ready"];
}

/** Derives from stored state what the platform has yet to be told, in order, so that a retry needs no queue. */
export function listDueReports(transaction: Transaction, order: DeliveryOrder): ProgressReport[] {
  return order.hasOpenReports ? difference(listExpectedReports(transaction, order), order.sentReports) : [];
}

/** Stops reporting on an order whose retry period has ended. Returns the order as stored. */
export function expireReports(transaction: Transaction, order: DeliveryOrder, now: number): DeliveryOrder {
  if (!order.hasOpenReports || now - order.changedAt < REPORT_RETRY_PERIOD_MS) return order;
  return transaction.update(deliveryOrderCollection, order.id, { hasOpenReports: false });
}

/** It is a no-op if the status has changed since `reportedOrder` was read. */
export function recordSentReport(
  transaction: Transaction,
  reportedOrder: DeliveryOrder,
  report: ProgressReport,
): void {
  const order = transaction.getOrReject(deliveryOrderCollection, reportedOrder.id);
  if (order.status !== reportedOrder.status) return;
  transaction.update(deliveryOrderCollection, order.id, {
    sentReports: union(order.sentReports, [report]),
    hasOpenReports: order.hasOpenReports && report === "accepted",
  });
}

/**
 * Applies the platform's refusal to cancel an order. A declined order returns to the inbox. An accepted order whose
 * dishes were all voided has its tab flagged, because the customer still expects the food.
 */
export function applyDeclineRefusal(
  transaction: Transaction,
  orderId: string,
  context: CommandContext,
): void {
  const order = transaction.get(deliveryOrderCollection, orderId);
  if (order?.status === "declined") {
    transaction.update(deliveryOrderCollection, orderId, {
      status: "waiting",
      holdCause: "declineRefused",
      changedAt: context.now,
      sentReports: [],
      hasOpenReports: false,
    });
  } else if (order?.status === "accepted" && listExpectedReports(transaction, order).includes("declined")) {
    updateTab(transaction, orderId, { needsReview: true });
    context.recordAudit(getOrderAuditDetails(order));
  }
}
