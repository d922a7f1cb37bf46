import { TimeoutError, union, withTimeout } from "es-toolkit";
import { filterChanges } from "@/core/common/transaction";
import { deliveryOrderCollection } from "@/core/delivery/models/delivery-order.model";
import {
  expireReports,
  isLineCooking,
  listDueReports,
  recordSentReport,
} from "@/core/delivery/rules/progress-reports";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import type { Commit } from "../effects/commit-effect";
import type { FunctionServices } from "../services";
import { commitTransaction } from "../store/commit-transaction";
import { getPlatform, readConnection } from "./store-connection";

/** The response to a command waits for this effect. The next poll sends what it leaves unsent. */
const REPORT_TIMEOUT_MS = 1000;

/** Tells the platform whatever it does not yet know about one order. */
export async function sendDueReports(
  services: FunctionServices,
  restaurantId: string,
  orderId: string,
): Promise<void> {
  const now = services.clock.getTime();
  const { result: due } = await commitTransaction(services, restaurantId, (transaction) => {
    const order = transaction.get(deliveryOrderCollection, orderId);
    if (!order) return null;
    const reports = listDueReports(transaction, expireReports(transaction, order, now));
    const connection = reports.length > 0 ? readConnection(transaction, restaurantId, order.platform) : null;
    return connection && { order, reports, credentials: connection.credentials };
  });
  if (!due) return;
  const { order, reports, credentials } = due;
  for (const report of reports) {
    await getPlatform(services, order.platform).sendReport(credentials, order, report);
    await commitTransaction(services, restaurantId, (transaction) =>
      recordSentReport(transaction, order, report),
    );
  }
}

/** Orders that staff have just decided, or one of whose lines has just left the kitchen. */
function listProgressedOrderIds({ changes }: Commit): string[] {
  const decidedIds = filterChanges(changes, deliveryOrderCollection)
    .filter(({ before, after }) => before?.status === "waiting" && after?.hasOpenReports)
    .map(({ id }) => id);
  const cookedIds = filterChanges(changes, orderLineCollection).flatMap(({ before, after }) =>
    before && after?.tabType === "delivery" && isLineCooking(before) && !isLineCooking(after)
      ? [after.tabId]
      : [],
  );
  return union(decidedIds, cookedIds);
}

/** A commit effect. It reads nothing unless `commit` advances a delivery order. */
export async function reportDeliveryProgress(services: FunctionServices, commit: Commit): Promise<void> {
  const orderIds = listProgressedOrderIds(commit);
  if (orderIds.length === 0) return;
  try {
    await withTimeout(
      () => Promise.all(orderIds.map((orderId) => sendDueReports(services, commit.restaurantId, orderId))),
      REPORT_TIMEOUT_MS,
    );
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
  }
}
