import { expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { Transaction } from "@/core/common/transaction";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { findSendRejection, getLineToSend } from "@/core/orders/rules/draft-send";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine } from "../../support/sample-data";

const OPENING_TIME = Date.parse("2027-01-08T11:00:00+05:30");

/** The parameters and the result are in minutes since `OPENING_TIME`. */
function getEffectiveAddedMinute(addedMinute: number, sentMinute: number) {
  const line = buildLine("tikka", { addedAt: OPENING_TIME + addedMinute * MINUTE_MS });
  const now = OPENING_TIME + sentMinute * MINUTE_MS;
  const { addedAt } = getLineToSend(line, now, (timestamp) => timestamp >= OPENING_TIME);
  return (addedAt - OPENING_TIME) / MINUTE_MS;
}

test("after opening, a line added while closed counts as added now", () => {
  expect(getEffectiveAddedMinute(-2, 1)).toBe(1);
});

test("before opening, a line keeps its time", () => {
  expect(getEffectiveAddedMinute(-2, -1)).toBe(-2);
});

test("a line added while open keeps its time", () => {
  expect(getEffectiveAddedMinute(1, 5)).toBe(1);
});

test("a line whose price has expired counts as added now", () => {
  expect(getEffectiveAddedMinute(1, 40)).toBe(40);
});

function findRejectionWithoutTikka(itemIds: string[]) {
  const restaurant = new MemoryRestaurant();
  restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "tikka", available: false });
  const lines = itemIds.map((itemId) => buildLine(itemId));
  return findSendRejection(new Transaction(restaurant), lines);
}

test("a draft with no available dish is rejected with the first cause", () => {
  expect(findRejectionWithoutTikka(["tikka", "deleted"])?.rejection.code).toBe("pos.soldOut");
});

test("a draft with one available dish is not rejected", () => {
  expect(findRejectionWithoutTikka(["tikka", "cola"])).toBeNull();
});
