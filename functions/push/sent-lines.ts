import { receiptCollection } from "@/core/common/receipt";
import { filterChanges, type DocumentChange } from "@/core/common/transaction";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { isLineInKitchen } from "@/core/orders/rules/line-progress";

/** The lines that one command's `changes` sent to the kitchen. A split-off portion has an earlier `sendId`. */
export function listSentLines(changes: DocumentChange[]): OrderLine[] {
  const commandId = filterChanges(changes, receiptCollection)[0]?.id;
  return filterChanges(changes, orderLineCollection)
    .flatMap(({ after }) => after ?? [])
    .filter((line) => line.sendId === commandId && isLineInKitchen(line));
}
