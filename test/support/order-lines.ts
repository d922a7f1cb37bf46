import { range } from "es-toolkit";
import { MINUTE_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { createTestId } from "./sample-data";

/** A stored line: one pending Butter Naan at the Grill for table 1. Lines share a ticket by default. */
export function buildOrderLine(fields: Partial<OrderLine> = {}): OrderLine {
  const sentAt = Date.parse("2026-01-09T13:00:00+05:30");
  return orderLineCollection.schema.parse({
    id: createTestId(),
    tabId: "tab",
    itemId: "naan",
    nameSnapshot: "Butter Naan",
    unitPrice: 5000,
    modifiers: [],
    note: "",
    qty: 1,
    course: 1,
    station: "Grill",
    held: false,
    createdAt: sentAt,
    firedAt: sentAt,
    sendId: "send",
    ticketNumber: "A1",
    sortIndex: 0,
    tabLabel: "1",
    tabType: "dineIn",
    waiterId: "waiter",
    waiterName: "Ravi",
    isTabOpen: true,
    ...fields,
  });
}

/** Adds one pending ticket for each of the tables 0 to `ticketCount - 1`, fired in that order. */
export function addTickets(transaction: Transaction, ticketCount: number) {
  const firedAt = Date.now() - MINUTE_MS;
  for (const index of range(ticketCount)) {
    const fields = { sendId: `send-${index}`, tabLabel: String(index), firedAt: firedAt + index };
    transaction.create(orderLineCollection, buildOrderLine(fields));
  }
}
