import { randomBytes } from "node:crypto";
import { range } from "es-toolkit";
import fc from "fast-check";
import type { Transaction } from "@/core/common/transaction";
import { categoryCollection } from "@/core/menu/models/category.model";
import { DEMO_MENU } from "@/dev/demo/demo-menu";
import { addMenuItem } from "./sample-data";

const CATEGORY_COUNT = 20;

export function createGuestOrderId() {
  return randomBytes(16).toString("hex");
}

function createRandomId() {
  return `a${randomBytes(15).toString("base64url").slice(1)}`;
}

function createPhraseArbitrary(sourceTexts: string[], minLength: number, maxLength: number) {
  const word = fc.constantFrom(...sourceTexts.flatMap((text) => text.split(" ")));
  return fc.array(word, { minLength, maxLength }).map((words) => words.join(" "));
}

/** Adds dishes that compress poorly: random ids and photo ids, and names and descriptions of random words. */
export function addVariedMenu(transaction: Transaction, dishCount: number) {
  const demoDishes = DEMO_MENU.flatMap(({ dishes }) => dishes);
  const categoryIds = range(CATEGORY_COUNT).map((sortIndex) => {
    const fields = { id: createRandomId(), name: `Category ${sortIndex}`, sortIndex };
    return transaction.create(categoryCollection, categoryCollection.schema.parse(fields)).id;
  });
  const dishArbitrary = fc.record({
    categoryId: fc.constantFrom(...categoryIds),
    name: createPhraseArbitrary(
      demoDishes.map(([name]) => name),
      2,
      3,
    ),
    description: createPhraseArbitrary(
      demoDishes.map(([, , , description]) => description),
      5,
      11,
    ),
    basePrice: fc.integer({ min: 4, max: 90 }).map((tens) => tens * 1000),
    diet: fc.constantFrom(...demoDishes.map(([, , diet]) => diet)),
    modifierGroups: fc.constantFrom(...demoDishes.map(([, , , , groups]) => groups ?? [])),
  });
  for (const dish of fc.sample(fc.noBias(dishArbitrary), { numRuns: dishCount, seed: 8 })) {
    addMenuItem(transaction, { ...dish, id: createRandomId(), imageId: createRandomId() });
  }
}
