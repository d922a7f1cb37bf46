import { range } from "es-toolkit";
import { expect } from "vitest";
import { applyDiscountCommand } from "@/core/adjustments/commands/apply-discount.command";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { moveLinesCommand } from "@/core/adjustments/commands/move-lines.command";
import { moveTabCommand } from "@/core/adjustments/commands/move-tab.command";
import { reassignTabCommand } from "@/core/adjustments/commands/reassign-tab.command";
import { removeDiscountCommand } from "@/core/adjustments/commands/remove-discount.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import type { Collection, Entity } from "@/core/common/collection";
import type { Command } from "@/core/common/command";
import { MINUTE_MS } from "@/core/common/time";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { currentShiftCollection } from "@/core/ledger/models/shift.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { applyExcessCommand } from "@/core/payments/commands/apply-excess.command";
import { correctMethodCommand } from "@/core/payments/commands/correct-method.command";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { refundExcessCommand } from "@/core/payments/commands/refund-excess.command";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { splitTabCommand } from "@/core/payments/commands/split-tab.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection, staffMethodSchema } from "@/core/payments/models/payment.model";
import { getRefundableAmount, isPaymentHeld } from "@/core/payments/rules/payment-amounts";
import { calculateSplitParts } from "@/core/payments/rules/split-parts";
import type { MemoryRestaurant } from "../../../support/memory-restaurant";
import { buildLine, buildTableOrder, buildTakeawayOrder, createTestId } from "../../../support/sample-data";

const ITEM_IDS = ["naan", "tikka", "papad"];
const TABLE_IDS = ["table-1", "table-2", "table-3", "table-4"];
const reason = "Random";

/** Issues random commands. Most target a suitable document; the rest act as a stale screen would. */
export class RandomService {
  /** The money handed to staff, counted independently of the stored documents. */
  receivedAmount = 0;
  readonly appliedTypes = new Set<string>();

  constructor(
    private readonly restaurant: MemoryRestaurant,
    private readonly drawInteger: (min: number, max: number) => number,
  ) {
    this.sendOrder(createTestId());
    this.takePayment();
  }

  runRandomCommand() {
    this.restaurant.now += this.drawInteger(0, 90) * MINUTE_MS;
    this.drawElement([
      () => this.sendOrder(createTestId()),
      () => this.sendOrder(this.drawTab().id),
      () => this.takePayment(),
      () => this.splitTab(),
      () => this.adjustLine(),
      () => this.adjustTab(),
      () => this.adjustPayment(),
    ])();
    if (this.drawInteger(1, 40) === 40) this.forceCloseShift();
  }

  forceCloseShift() {
    for (const { shiftId, openTabIds: tabIds } of this.restaurant.listDocuments(currentShiftCollection)) {
      this.tryCommand(closeShiftCommand, { shiftId, cashCounted: 0, forceClose: { reason, tabIds } });
    }
  }

  private sendOrder(tabId: string) {
    const lines = range(this.drawInteger(1, 3)).map(() =>
      buildLine(this.drawElement(ITEM_IDS), { qty: this.drawInteger(1, 4) }),
    );
    const orders = [
      buildTableOrder(tabId, lines, this.drawElement(TABLE_IDS)),
      buildTakeawayOrder(tabId, lines),
    ];
    this.tryCommand(sendOrderCommand, this.drawElement(orders));
  }

  private takePayment() {
    const tab = this.drawTab();
    const part = this.drawElement([null, ...calculateSplitParts(tab, this.listLines(tab.id))]);
    const amountDue = Math.max(1, part?.amount ?? tab.balance);
    const amount = this.drawElement([amountDue, this.drawInteger(1, amountDue + 1000)]);
    const method = this.drawElement(staffMethodSchema.options);
    const tender =
      method === "cash" ? { method, tendered: amount + 500 } : { method, providerRef: "123456789012" };
    const splitIndex = part?.index ?? null;
    this.tryCommand(takePaymentCommand, {
      paymentId: createTestId(),
      tabId: tab.id,
      amount,
      tender,
      splitIndex,
    });
    this.receivedAmount += amount;
  }

  private splitTab() {
    const tabId = this.drawTab().id;
    const equalParts = range(this.drawInteger(2, 5)).map(() => ({ lines: [] }));
    const lineParts = this.listLines(tabId).map(({ id, qty }) => ({
      lines: [{ lineId: id, qty: this.drawInteger(1, qty) }],
    }));
    this.tryCommand(splitTabCommand, { tabId, parts: this.drawElement([equalParts, lineParts]) });
  }

  private adjustLine() {
    const line = this.drawDocument(orderLineCollection, ({ isTabOpen }) => isTabOpen);
    const portion = { lineId: line.id, qty: this.drawInteger(1, line.qty) };
    const transfer = { sourceTabId: line.tabId, targetTabId: this.drawTab().id, portions: [portion] };
    this.drawElement([
      () => this.tryCommand(voidLineCommand, { ...portion, reason }),
      () => this.tryCommand(compLineCommand, { ...portion, reason }),
      () => this.tryCommand(moveLinesCommand, transfer),
      () => this.tryCommand(advanceLinesCommand, { lineIds: [line.id], status: "served" }),
    ])();
  }

  private adjustTab() {
    const { id: tabId, subtotal } = this.drawTab();
    const discountRule = this.drawElement([
      { kind: "percent" as const, value: this.drawInteger(1, 10_000) / 100, reason },
      { kind: "amount" as const, value: this.drawInteger(1, subtotal + 1), reason },
    ]);
    this.drawElement([
      () => this.tryCommand(applyDiscountCommand, { tabId, discountRule }),
      () => this.tryCommand(removeDiscountCommand, { tabId }),
      () => this.tryCommand(mergeTabsCommand, { sourceTabId: tabId, targetTabId: this.drawTab().id }),
      () => this.tryCommand(moveTabCommand, { tabId, tableId: this.drawElement(TABLE_IDS) }),
      () => this.tryCommand(reassignTabCommand, { tabId, waiterId: "captain" }),
      () => this.tryCommand(endTabCommand, { tabId }),
    ])();
  }

  private adjustPayment() {
    const method = this.drawElement(staffMethodSchema.options);
    const sale = this.drawDocument(paymentCollection, (payment) => getRefundableAmount(payment) > 0);
    const refund = { refundId: createTestId(), amount: this.drawInteger(1, getRefundableAmount(sale) + 1) };
    const excessPaymentId = this.drawDocument(paymentCollection, ({ needsReview }) => needsReview).id;
    const heldPaymentId = this.drawDocument(paymentCollection, isPaymentHeld).id;
    this.drawElement([
      () => this.tryCommand(refundSaleCommand, { ...refund, paymentId: sale.id, method, reason }),
      () => this.tryCommand(refundExcessCommand, { paymentId: excessPaymentId, method, reason }),
      () => this.tryCommand(applyExcessCommand, { paymentId: heldPaymentId, tabId: this.drawTab().id }),
      () => this.tryCommand(correctMethodCommand, { paymentId: sale.id, method, providerRef: "1", reason }),
    ])();
  }

  private tryCommand<Payload, Result, Input>(
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
  ) {
    const outcome = this.restaurant.tryCommand("owner", command, payload);
    if (outcome.status === "applied") this.appliedTypes.add(command.type);
    else expect(outcome.rejection.code, command.type).not.toBe("common.internalError");
  }

  private listLines(tabId: string) {
    return this.restaurant.listDocuments(orderLineCollection).filter((line) => line.tabId === tabId);
  }

  private drawTab() {
    return this.drawDocument(tabCollection, ({ state }) => state === "open");
  }

  private drawDocument<T extends Entity>(collection: Collection<T>, isSuitable: (document: T) => boolean) {
    const documents = this.restaurant.listDocuments(collection);
    const suitableDocuments = documents.filter(isSuitable);
    const isStale = suitableDocuments.length === 0 || this.drawInteger(1, 8) === 8;
    return this.drawElement(isStale ? documents : suitableDocuments);
  }

  private drawElement<T>(elements: readonly T[]) {
    return elements[this.drawInteger(0, elements.length - 1)]!;
  }
}
