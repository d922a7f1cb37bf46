import fc from "fast-check";
import { expect, test } from "vitest";
import { MemoryRestaurant } from "../../../support/memory-restaurant";
import { addMenuItem, linkStock } from "../../../support/sample-data";
import {
  expectInvoiceNumbersAreGapless,
  expectMoneyIsConserved,
  expectOpenTabsAreTracked,
  expectStockIsConserved,
  expectTabsMatchLinesAndPayments,
  expectTotalsMatchDocuments,
} from "./invariants";
import { RandomService } from "./random-service";

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 25, endOnFailure: true };
const COMMANDS_PER_RUN = 80;
const COMMAND_TYPE_COUNT = 18;
const NAAN_PORTIONS = 40;

const settingsArbitrary = fc.record({ taxPct: fc.constantFrom(0, 5, 8.875, 18), roundsTotals: fc.boolean() });

function expectBooksBalance(restaurant: MemoryRestaurant, service: RandomService) {
  expectTabsMatchLinesAndPayments(restaurant);
  expectOpenTabsAreTracked(restaurant);
  expectMoneyIsConserved(restaurant, service.receivedAmount);
  expectTotalsMatchDocuments(restaurant);
  expectInvoiceNumbersAreGapless(restaurant);
  expectStockIsConserved(restaurant, "naan", NAAN_PORTIONS);
}

test("the books balance after every command of a random service", { timeout: 0 }, () => {
  const appliedTypes = new Set<string>();
  const property = fc.property(settingsArbitrary, fc.noBias(fc.gen()), (settings, generate) => {
    const restaurant = new MemoryRestaurant(settings);
    // The run lasts about three days, so it crosses the end of the month.
    restaurant.now = Date.parse("2027-01-30T20:00:00+05:30");
    restaurant.writeDocuments((transaction) => {
      addMenuItem(transaction, { id: "papad", name: "Papad", basePrice: 1011 });
      linkStock(transaction, "naan", NAAN_PORTIONS);
    });
    const service = new RandomService(restaurant, (min, max) => generate(fc.integer, { min, max }));

    for (let index = 0; index < COMMANDS_PER_RUN; index++) {
      service.runRandomCommand();
      expectBooksBalance(restaurant, service);
    }
    service.forceCloseShift();
    expectBooksBalance(restaurant, service);
    for (const type of service.appliedTypes) appliedTypes.add(type);
  });

  fc.assert(property, PROPERTY_OPTIONS);
  expect([...appliedTypes], "command types applied at least once").toHaveLength(COMMAND_TYPE_COUNT);
});
