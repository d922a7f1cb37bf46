import { SINGLETON_ID } from "@/core/common/collection";
import { Transaction } from "@/core/common/transaction";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { getRangeTotalsQueries } from "@/core/ledger/queries/report.queries";
import { sumTotals } from "@/core/ledger/rules/sum-totals";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import {
  addMenuItem,
  buildCashPayment,
  buildLine,
  buildTableOrder,
  createTestId,
} from "../../support/sample-data";

/** Adds the steps that the shift and report tests share. */
export class LedgerRestaurant extends MemoryRestaurant {
  /** Opens a tab on `tableId` with one line of `subtotal`. The tab, the line and the dish share one id. */
  openTab(subtotal: number, tableId = "table-1") {
    const id = createTestId();
    this.writeDocuments((transaction) =>
      addMenuItem(transaction, { id, name: "Thali", basePrice: subtotal }),
    );
    this.runCommand("waiter", sendOrderCommand, buildTableOrder(id, [buildLine(id, { id })], tableId));
    return this.getDocument(tabCollection, id);
  }

  sellForCash(subtotal: number, tendered?: number) {
    const { id, total } = this.openTab(subtotal);
    this.runCommand("waiter", takePaymentCommand, buildCashPayment(id, total, tendered));
    return this.getDocument(tabCollection, id);
  }

  getCurrentShift() {
    return this.getDocument(currentShiftCollection, SINGLETON_ID);
  }

  closeShift(cashCounted = 0) {
    const { shiftId } = this.getCurrentShift();
    this.runCommand("manager", closeShiftCommand, { shiftId, cashCounted });
    return this.getDocument(shiftCollection, shiftId);
  }

  forceCloseShift(tabIds: string[], userId = "owner") {
    const { shiftId } = this.getCurrentShift();
    const forceClose = { reason: "Walked out", tabIds };
    this.runCommand(userId, closeShiftCommand, { shiftId, cashCounted: 0, forceClose });
    return this.getDocument(shiftCollection, shiftId);
  }

  /** The documents that the Reports screen reads for a range. */
  readRangeDocuments(from: string, to: string) {
    return getRangeTotalsQueries({ from, to }).flatMap((query) => new Transaction(this).query(query));
  }

  getReport(from: string, to = from) {
    return sumTotals(this.readRangeDocuments(from, to).map(({ totals }) => totals));
  }
}
