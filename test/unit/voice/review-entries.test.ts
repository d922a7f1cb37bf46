import { describe, expect, it } from "vitest";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { createReviewEntries, resolveReviewLine } from "@/core/voice/rules/review-entries";

const sizeGroup = {
  id: "size",
  name: "Size",
  required: true,
  min: 1,
  max: 1,
  options: [{ name: "Large", priceDelta: 0 }],
};
const lassi = menuItemCollection.schema.parse({
  id: "lassi",
  categoryId: "drinks",
  name: "Sweet Lassi",
  basePrice: 9000,
  station: "Bar",
  modifierGroups: [sizeGroup],
});
const createEntries = (transcript: string) => createReviewEntries(transcript, [lassi], () => "entry");

describe("createReviewEntries", () => {
  it("turns spoken options into selections", () => {
    expect(createEntries("large sweet lassi")[0]?.line?.selections).toEqual([
      { groupId: "size", optionName: "Large" },
    ]);
  });

  it("lists unmatched phrases first", () => {
    expect(createEntries("sweet lassi and a pizza").map(({ phrase }) => phrase)).toEqual([
      "pizza",
      "sweet lassi",
    ]);
  });

  it("keeps each count of a repeated unmatched phrase", () => {
    expect(
      createEntries("two mango lassi three mango lassi").map(({ candidates }) => candidates[0]?.qty),
    ).toEqual([2, 3]);
  });
});

describe("resolveReviewLine", () => {
  const line = { itemId: "lassi", qty: 1, note: "", selections: [{ groupId: "size", optionName: "Small" }] };

  it("returns null for a deleted dish", () => {
    expect(resolveReviewLine(line, new Map())).toBeNull();
  });

  it("omits a deleted option", () => {
    expect(resolveReviewLine(line, new Map([["lassi", lassi]]))?.selections).toEqual([]);
  });
});
