import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { closeTab } from "@/core/orders/rules/update-tab";
import { voidLine } from "@/core/orders/rules/void-line";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { getTabPaymentsQuery } from "@/core/payments/queries/payment.queries";
import { getUnrefundedExcess } from "@/core/payments/rules/payment-amounts";
import { recordRefund } from "@/core/payments/rules/record-refund";
import { releaseOverpayment } from "@/core/payments/rules/release-overpayment";
import { deliveryOrderCollection, type OrderIdentity } from "../models/delivery-order.model";
import { buildWaitingOrder } from "./import-order";
import { getOrderAuditDetails } from "./order-label";

/** Money that staff took is not returned here. It stays flagged until a manager refunds it. */
function refundPlatformPayment(
  transaction: Transaction,
  tabId: string,
  reason: string,
  context: CommandContext,
): void {
  const payment = transaction.query(getTabPaymentsQuery(tabId)).find(({ method }) => method === "platform");
  if (!payment?.needsReview) return;
  transaction.update(paymentCollection, payment.id, { excessRefunded: payment.excess, needsReview: false });
  const amount = getUnrefundedExcess(payment);
  recordRefund(
    transaction,
    payment,
    { id: payment.id, kind: "excess", method: "platform", amount, tax: 0, reason },
    // The ledger reverses a sale on its original business date, so the refund must count for that date too.
    { ...context, issuedAt: payment.createdAt },
  );
}

function voidTab(
  transaction: Transaction,
  { id, closedAt }: Tab,
  reason: string,
  context: CommandContext,
): void {
  for (const line of transaction.query(getTabLinesQuery(id))) voidLine(transaction, line, reason, context);
  const emptiedTab = transaction.getOrReject(tabCollection, id);
  if (emptiedTab.balance < 0) releaseOverpayment(transaction, emptiedTab);
  refundPlatformPayment(transaction, id, reason, context);
  closeTab(transaction, id, closedAt ?? context.now);
}

/** Voids the order's tab, open or closed. An unknown order is stored as cancelled, which blocks its import. */
export function cancelOrder(
  transaction: Transaction,
  identity: OrderIdentity,
  context: CommandContext,
): void {
  const order =
    transaction.get(deliveryOrderCollection, identity.id) ?? buildWaitingOrder(identity, context.now);
  if (order.status === "cancelled") return;
  const tab = transaction.get(tabCollection, order.id);
  if (tab) voidTab(transaction, tab, `Cancelled on ${order.platformName}`, context);
  transaction.set(deliveryOrderCollection, {
    ...order,
    status: "cancelled",
    changedAt: context.now,
    hasOpenReports: false,
  });
  context.recordAudit(getOrderAuditDetails(order));
}
