import { applyDiscountCommand } from "@/core/adjustments/commands/apply-discount.command";
import { receiptCollection } from "@/core/common/receipt";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";

/** Adds the steps that the adjustment tests share. */
export class ServiceRestaurant extends MemoryRestaurant {
  /** Sends one line to `tab-<tableNumber>`. The line's id defaults to `itemId`. */
  sendDish(tableNumber: number, itemId: string, fields: Partial<LineRequest> = {}) {
    const line = buildLine(itemId, { id: itemId, ...fields });
    this.runCommand(
      "waiter",
      sendOrderCommand,
      buildTableOrder(`tab-${tableNumber}`, [line], `table-${tableNumber}`),
    );
  }

  payCash(tabId: string, amount = this.getTab(tabId).balance) {
    this.runCommand("waiter", takePaymentCommand, buildCashPayment(tabId, amount));
  }

  applyDiscount(tabId: string, kind: "percent" | "amount", value: number) {
    this.runCommand("manager", applyDiscountCommand, {
      tabId,
      discountRule: { kind, value, reason: "Regular" },
    });
  }

  getTab(id: string) {
    return this.getDocument(tabCollection, id);
  }

  getLine(id: string) {
    return this.getDocument(orderLineCollection, id);
  }

  listAuditedReceipts() {
    return this.listDocuments(receiptCollection).filter(({ isAudited }) => isAudited);
  }
}
