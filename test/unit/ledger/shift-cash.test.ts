import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { changeFloatCommand } from "@/core/ledger/commands/change-float.command";
import { payInCommand, payOutCommand } from "@/core/ledger/commands/move-cash.command";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import { MAX_CASH_MOVEMENTS } from "@/core/ledger/models/shift.model";
import { calculateVariance } from "@/core/ledger/rules/shift-cash";
import { LedgerRestaurant } from "./ledger-restaurant";

let restaurant: LedgerRestaurant;

beforeEach(() => {
  restaurant = new LedgerRestaurant({ taxPct: 0 });
});

test("a ₹500 float and a ₹749 bill with ₹1,000 tendered give expected cash of ₹1,249", () => {
  restaurant.runCommand("manager", openShiftCommand, { openingFloat: 50_000 });
  restaurant.sellForCash(74_900, 100_000);

  expect(restaurant.closeShift().cashExpected).toBe(124_900);
});

test("with ₹5,000 expected and ₹4,950 counted, the shift closes ₹50 short", () => {
  restaurant.sellForCash(500_000);

  expect(calculateVariance(restaurant.closeShift(495_000))).toBe(-5000);
});

test("pay-ins add to the expected cash and pay-outs subtract from it", () => {
  restaurant.runCommand("manager", payInCommand, { id: "in", amount: 100_000, reason: "Change" });
  restaurant.runCommand("manager", payOutCommand, { id: "out", amount: 30_000, reason: "Milk" });

  expect(restaurant.closeShift().cashExpected).toBe(70_000);
});

test("a pay-out submitted twice is recorded once", () => {
  const payOut = { id: "out", amount: 30_000, reason: "Milk" };
  restaurant.runCommand("manager", payOutCommand, payOut);
  restaurant.runCommand("manager", payOutCommand, payOut);

  expect(restaurant.getCurrentShift().cashMovements).toHaveLength(1);
});

test("a pay-out needs a reason", () => {
  const payOut = { id: "out", amount: 100, reason: " " };

  expect(() => restaurant.runCommand("manager", payOutCommand, payOut)).toThrow("common.invalidInput");
});

test("a cash movement past the limit is rejected", () => {
  const payIn = (index: number) =>
    restaurant.runCommand("manager", payInCommand, { id: `in-${index}`, amount: 100, reason: "Change" });
  range(MAX_CASH_MOVEMENTS).forEach(payIn);

  expect(() => payIn(MAX_CASH_MOVEMENTS)).toThrow("shifts.tooManyMovements");
});

test("a float entered after the first order joins the shift that the order opened", () => {
  restaurant.sellForCash(10_000);
  restaurant.runCommand("manager", openShiftCommand, { openingFloat: 50_000 });

  expect(restaurant.closeShift().cashExpected).toBe(60_000);
});

test("opening a shift does not overwrite the float that another manager entered", () => {
  restaurant.runCommand("manager", openShiftCommand, { openingFloat: 50_000 });

  expect(() => restaurant.runCommand("owner", openShiftCommand, { openingFloat: 100 })).toThrow(
    "shifts.alreadyOpen",
  );
});

test("the float of the open shift can be corrected", () => {
  restaurant.runCommand("manager", openShiftCommand, { openingFloat: 50_000 });
  const { shiftId } = restaurant.getCurrentShift();

  restaurant.runCommand("manager", changeFloatCommand, { shiftId, openingFloat: 5000 });

  expect(restaurant.closeShift().cashExpected).toBe(5000);
});
