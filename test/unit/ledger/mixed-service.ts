import fc from "fast-check";
import { applyDiscountCommand } from "@/core/adjustments/commands/apply-discount.command";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { HOUR_MS } from "@/core/common/time";
import { payInCommand, payOutCommand } from "@/core/ledger/commands/move-cash.command";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import { listDates, type DateRange } from "@/core/common/date-range";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { correctMethodCommand } from "@/core/payments/commands/correct-method.command";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { refundExcessCommand } from "@/core/payments/commands/refund-excess.command";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { tableCollection } from "@/core/tables/models/table.model";
import {
  addMenuItem,
  buildLine,
  buildTableOrder,
  buildTakeawayOrder,
  createTestId,
} from "../../support/sample-data";
import { LedgerRestaurant } from "./ledger-restaurant";

/** The same in every shift. */
export const DRAWER = { openingFloat: 50_000, payIn: 20_000, payOut: 12_550 };

const VISITS_PER_SHIFT = 7;
/** Two shifts of this pace run from 12:00 until 02:00. */
const VISIT_INTERVAL_MS = HOUR_MS;

const rarelyTrue = fc.constantFrom(true, false, false, false, false, false);
const methodArbitrary = fc.constantFrom("cash" as const, "card" as const);
const visitArbitrary = fc.record({
  waiter: fc.constantFrom("waiter", "captain", "manager"),
  isTakeaway: rarelyTrue,
  dishes: fc.array(
    fc.record({
      itemId: fc.constantFrom("tikka", "naan", "dal", "lassi", "cola", "papad"),
      qty: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 3, maxLength: 5 },
  ),
  hasMerge: rarelyTrue,
  hasVoid: rarelyTrue,
  hasComp: rarelyTrue,
  hasDiscount: rarelyTrue,
  methods: fc.array(fc.constantFrom("cash" as const, "card" as const, "upi" as const), {
    minLength: 1,
    maxLength: 3,
  }),
  ending: fc.constantFrom(
    "paid",
    "paid",
    "paid",
    "corrected",
    "refunded",
    "paidTwice",
    "walkedOut",
    "cancelled",
  ),
  refundMethod: methodArbitrary,
});
type Visit = typeof visitArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function sendOrder(restaurant: LedgerRestaurant, visit: Visit, isTakeaway: boolean) {
  const tabId = createTestId();
  const lines = visit.dishes.map(({ itemId, qty }) => buildLine(itemId, { qty }));
  const table = restaurant.listDocuments(tableCollection).find(({ state }) => state === "free");
  const order =
    table && !isTakeaway ? buildTableOrder(tabId, lines, table.id) : buildTakeawayOrder(tabId, lines);
  restaurant.runCommand(visit.waiter, sendOrderCommand, order);
  return { tabId, lines };
}

function adjustTab(restaurant: LedgerRestaurant, visit: Visit, tabId: string, lines: LineRequest[]) {
  if (visit.hasMerge) {
    const sourceTabId = sendOrder(restaurant, visit, visit.isTakeaway).tabId;
    restaurant.runCommand("manager", mergeTabsCommand, { sourceTabId, targetTabId: tabId });
  }
  if (visit.hasVoid)
    restaurant.runCommand("manager", voidLineCommand, { lineId: lines[0]!.id, qty: 1, reason: "Mistake" });
  if (visit.hasComp)
    restaurant.runCommand("manager", compLineCommand, { lineId: lines[1]!.id, qty: 1, reason: "Late" });
  if (visit.hasDiscount) {
    restaurant.runCommand("manager", applyDiscountCommand, {
      tabId,
      discountRule: { kind: "percent", value: 7, reason: "Regular" },
    });
  }
}

function takePayment(
  restaurant: LedgerRestaurant,
  tabId: string,
  amount: number,
  method: Visit["methods"][number],
) {
  const paymentId = createTestId();
  const tender = method === "cash" ? { method, tendered: amount + 5000 } : { method, providerRef: paymentId };
  restaurant.runCommand("captain", takePaymentCommand, { paymentId, tabId, amount, tender });
  return restaurant.getDocument(paymentCollection, paymentId);
}

/** Returns the refund to issue in the next shift, if the visit has one. */
function playVisit(restaurant: LedgerRestaurant, visit: Visit) {
  const { ending, methods, refundMethod: method } = visit;
  const { tabId, lines } = sendOrder(restaurant, visit, visit.isTakeaway);
  restaurant.now += VISIT_INTERVAL_MS;
  if (ending === "cancelled") {
    for (const { id, qty } of lines)
      restaurant.runCommand("manager", voidLineCommand, { lineId: id, qty, reason: "Left" });
    restaurant.runCommand("manager", endTabCommand, { tabId });
    return [];
  }
  adjustTab(restaurant, visit, tabId, lines);

  const partCount = methods.length + (ending === "walkedOut" ? 1 : 0);
  const payments = methods.map((partMethod, index) => {
    const { balance } = restaurant.getDocument(tabCollection, tabId);
    return takePayment(restaurant, tabId, Math.floor(balance / (partCount - index)), partMethod);
  });
  const { id: paymentId, amount } = payments[0]!;
  if (ending === "corrected") {
    restaurant.runCommand("manager", correctMethodCommand, {
      paymentId,
      method,
      providerRef: null,
      reason: "Wrong button",
    });
  }
  if (ending === "paidTwice") {
    const excessPayment = takePayment(restaurant, tabId, amount, "cash");
    restaurant.runCommand("manager", refundExcessCommand, {
      paymentId: excessPayment.id,
      method,
      reason: "Paid twice",
    });
  }
  return ending === "refunded"
    ? [{ refundId: createTestId(), paymentId, amount: Math.ceil(amount / 3), method, reason: "Cold" }]
    : [];
}

/** Plays two shifts of seeded, mixed service on each date of `range`. */
export function playMixedService(range: DateRange, seed: number) {
  const restaurant = new LedgerRestaurant();
  restaurant.writeDocuments((transaction) =>
    addMenuItem(transaction, { id: "papad", name: "Papad", basePrice: 1010 }),
  );
  let dueRefunds: ReturnType<typeof playVisit> = [];
  let shiftCount = 0;
  const playShift = () => {
    shiftCount += 1;
    restaurant.runCommand("manager", openShiftCommand, { openingFloat: DRAWER.openingFloat });
    restaurant.runCommand("manager", payInCommand, { id: "in", amount: DRAWER.payIn, reason: "Change" });
    restaurant.runCommand("manager", payOutCommand, { id: "out", amount: DRAWER.payOut, reason: "Milk" });
    for (const refund of dueRefunds) restaurant.runCommand("manager", refundSaleCommand, refund);
    const visits = fc.sample(visitArbitrary, { seed: seed + shiftCount, numRuns: VISITS_PER_SHIFT });
    dueRefunds = visits.flatMap((visit) => playVisit(restaurant, visit));
    restaurant.forceCloseShift(restaurant.getCurrentShift().openTabIds);
  };
  for (const date of listDates(range)) {
    restaurant.now = Date.parse(`${date}T12:00:00+05:30`);
    playShift();
    playShift();
  }
  return restaurant;
}
