import { range, sum } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { removeSplitCommand } from "@/core/payments/commands/remove-split.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { buildCashPayment, buildLine } from "../../support/sample-data";
import { PaymentFixture, TAB_ID } from "./payment-fixture";

let fixture: PaymentFixture;

describe("an equal split of ₹1,000 in three", () => {
  beforeEach(() => {
    fixture = new PaymentFixture({ taxPct: 0 });
    fixture.sendLines(buildLine("dal", { qty: 4 }));
    fixture.splitEqually(3);
  });

  test("gives the remainder to the last part", () => {
    expect(fixture.getPartAmounts()).toEqual([33_333, 33_333, 33_334]);
  });

  test("closes the tab when every part is paid, in any order", () => {
    fixture.payCash(33_334, 2);
    fixture.payCash(33_333, 0);
    expect(fixture.getTab().state).toBe("open");
    fixture.payCash(33_333, 1);
    expect(fixture.getTab().state).toBe("closed");
  });

  test("records a double tap on part 1 once", () => {
    const payment = { ...buildCashPayment(TAB_ID, 33_333), splitIndex: 0 };
    fixture.runCommand("waiter", takePaymentCommand, payment);
    fixture.runCommand("waiter", takePaymentCommand, payment);
    expect(fixture.getTab()).toMatchObject({ paid: 33_333, balance: 66_667 });
    expect(fixture.getShiftTotals().byMethod.cash).toBe(33_333);
  });

  test("keeps a second device's payment for a paid part as excess", () => {
    fixture.payCash(33_333, 0);
    const paymentId = fixture.payCash(33_333, 0);
    expect(fixture.getPayment(paymentId)).toMatchObject({ excess: 33_333, needsReview: true });
    expect(fixture.getTab().balance).toBe(66_667);
  });

  test("keeps the paid part and shares a new dish among the rest", () => {
    fixture.payCash(33_333, 0);
    fixture.sendLines(buildLine("lassi"));
    expect(fixture.getPartAmounts()).toEqual([33_333, 38_333, 38_334]);
  });

  test("keeps the paid part's number when the rest is split again", () => {
    fixture.payCash(33_333, 1);
    fixture.splitEqually(3);
    expect(fixture.getPartAmounts()).toEqual([22_222, 33_333, 22_222, 22_223]);
  });

  test("adds a part for a dish that an offline device did not see", () => {
    fixture.sendLines(buildLine("lassi"));
    [33_333, 33_333, 33_334].forEach((amount, index) => fixture.payCash(amount, index));
    expect(fixture.getParts().at(-1)).toMatchObject({ index: 3, amount: 10_000, isPaid: false });
  });

  test("keeps its payments when it is removed", () => {
    fixture.payCash(33_333, 0);
    fixture.runCommand("waiter", removeSplitCommand, { tabId: TAB_ID });
    expect(fixture.getTab()).toMatchObject({ split: null, balance: 66_667 });
  });

  test.each([
    [1, "payments.partCount"],
    [21, "common.invalidInput"],
  ])("cannot become %i parts", (partCount, expectedCode) => {
    expect(() => fixture.splitEqually(partCount)).toThrow(expectedCode);
  });
});

describe("a split by line", () => {
  beforeEach(() => {
    fixture = new PaymentFixture();
    fixture.sendLines(buildLine("tikka", { id: "tikka" }), buildLine("naan", { id: "naan", qty: 3 }));
  });

  test("charges each part for its quantity of a line, with tax", () => {
    fixture.splitByLine({ tikka: 1, naan: 1 }, { naan: 2 });
    expect(fixture.getPartAmounts()).toEqual([26_250, 10_500]);
  });

  test("shares unassigned lines equally", () => {
    fixture.splitByLine({ naan: 1 }, { naan: 2 });
    expect(fixture.getPartAmounts()).toEqual([15_750, 21_000]);
  });

  test("takes a voided line off the part that held it", () => {
    fixture.splitByLine({ tikka: 1, naan: 1 }, { naan: 2 });
    fixture.runCommand("manager", voidLineCommand, { lineId: "tikka", qty: 1, reason: "Mistake" });
    expect(fixture.getPartAmounts()).toEqual([5250, 10_500]);
  });

  test("rejects more of a line than was ordered", () => {
    expect(() => fixture.splitByLine({ naan: 2 }, { naan: 2 })).toThrow("payments.splitLinesChanged");
  });

  test("rejects a line that a paid part already covers", () => {
    fixture.splitByLine({ tikka: 1 }, { naan: 3 });
    fixture.payCash(21_000, 0);
    expect(() => fixture.splitByLine({ tikka: 1 }, { naan: 3 })).toThrow("payments.splitLinesChanged");
  });

  test("rejects a part with nothing to pay", () => {
    expect(() => fixture.splitByLine({ tikka: 1, naan: 3 }, {})).toThrow("payments.emptyPart");
  });
});

describe("any split", () => {
  const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 40 };
  const splitArbitrary = fc.record({
    taxPct: fc.constantFrom(0, 5, 12.5, 18),
    roundsTotals: fc.boolean(),
    partCount: fc.integer({ min: 2, max: 20 }),
    assignedDishes: fc.array(
      fc.record({
        price: fc.integer({ min: 1, max: 500_000 }),
        qty: fc.integer({ min: 1, max: 5 }),
        owner: fc.nat(19),
      }),
      { maxLength: 5 },
    ),
    sharedPrice: fc.integer({ min: 1000, max: 500_000 }),
  });
  const splitFixtureArbitrary = splitArbitrary.map(
    ({ partCount, assignedDishes, sharedPrice, ...restaurant }) => {
      const splitFixture = new PaymentFixture(restaurant);
      const assignments = range(partCount).map((): Record<string, number> => ({}));
      splitFixture.sendDishPricedAt(sharedPrice);
      for (const { price, qty, owner } of assignedDishes) {
        assignments[owner % partCount]![splitFixture.sendDishPricedAt(price, qty)] = qty;
      }
      splitFixture.splitByLine(...assignments);
      return splitFixture;
    },
  );

  test("adds up to the total after a payment and a new dish", () => {
    const property = fc.property(splitFixtureArbitrary, fc.nat(99_999), (splitFixture, price) => {
      splitFixture.payCash(splitFixture.getPartAmounts()[0]!, 0);
      splitFixture.sendDishPricedAt(price);
      expect(sum(splitFixture.getPartAmounts())).toBe(splitFixture.getTab().total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("keeps each guest's amount while the others pay", () => {
    const property = fc.property(splitFixtureArbitrary, (splitFixture) => {
      const expectedAmounts = splitFixture.getPartAmounts();
      expectedAmounts.forEach((amount, index) => {
        splitFixture.payCash(amount, index);
        expect(splitFixture.getPartAmounts()).toEqual(expectedAmounts);
      });
      expect(splitFixture.getTab().state).toBe("closed");
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
