import { uniq, uniqBy, withTimeout } from "es-toolkit";
import { createDocumentQuery } from "@/core/common/query";
import { receiptCollection } from "@/core/common/receipt";
import { filterChanges, Transaction } from "@/core/common/transaction";
import { recentDevicesQuery } from "@/core/kitchen/queries/device.queries";
import { buildOrderAlert } from "@/core/kitchen/rules/order-alert";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import type { Commit } from "../effects/commit-effect";
import type { FunctionServices } from "../services";
import { FirestoreSource } from "../store/firestore-source";
import type { PushMessage } from "./push-sender";
import { listSentLines } from "./sent-lines";

/** The response to a send waits for this effect. */
const PUSH_TIMEOUT_MS = 1000;

function buildMessages(
  transaction: Transaction,
  sentLines: OrderLine[],
  senderId: string | undefined,
): PushMessage[] {
  // Users who share a device register the same token. The most recent registration owns it.
  const devices = uniqBy(transaction.query(recentDevicesQuery), ({ pushToken }) => pushToken).filter(
    ({ id, pushToken }) => pushToken !== "" && id !== senderId,
  );
  const userIds = uniq(devices.map(({ userId }) => userId));
  transaction.prefetch(userIds.map((userId) => createDocumentQuery(staffCollection, userId)));
  return devices.flatMap(({ userId, pushToken, sound }) => {
    const staff = transaction.get(staffCollection, userId);
    const alert = staff && buildOrderAlert(sentLines, staff);
    return alert ? [{ pushToken, sound, alert }] : [];
  });
}

/** Alerts the registered devices, except the sending one, to the order lines that `commit` sent to the kitchen. */
export async function sendTicketAlerts(
  { firestore, pushSender }: FunctionServices,
  commit: Commit,
): Promise<void> {
  const sentLines = listSentLines(commit.changes);
  if (!pushSender || sentLines.length === 0) return;

  const senderId = filterChanges(commit.changes, receiptCollection)[0]?.after?.sender?.senderId;
  const source = new FirestoreSource(firestore, commit.restaurantId);
  const messages = await source.evaluateWithReads(() =>
    buildMessages(new Transaction(source), sentLines, senderId),
  );
  if (messages.length > 0) await withTimeout(() => pushSender.sendMessages(messages), PUSH_TIMEOUT_MS);
}
