import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LIMITS } from "@/core/common/limits";
import type { SpeakableDish } from "@/core/voice/models/spoken-order";
import { matchSpeech } from "@/core/voice/rules/match-speech";
import { dishes as cafeDishes } from "./phrases/cafe";
import { dishes } from "./phrases/north-indian";
import { createMenu } from "./phrases/phrase-table";

function listOptionNames(transcript: string, menu = dishes) {
  return matchSpeech(transcript, menu).lines.map(({ modifiers }) => modifiers.map(({ name }) => name));
}

describe("options", () => {
  it.each([
    ["half chicken biryani extra spicy", [["Half", "Extra Spicy"]]],
    ["half chicken biryani full veg biryani", [["Half"], ["Full"]]],
    ["chicken biryani half veg biryani full", [["Half"], ["Full"]]],
    ["butter naan half plate chicken biryani", [[], ["Half"]]],
    ["chicken biryani, full, with raita and a coke", [["Full", "Raita"], []]],
    ["chicken biryani not too spicy no raita", [[]]],
    ["हाफ चिकन बिरयानी एक्स्ट्रा स्पाइसी", [["Half", "Extra Spicy"]]],
  ])("reads %s", (transcript, expectedNames) => {
    expect(listOptionNames(transcript)).toEqual(expectedNames);
  });

  it("reads an option without its leading Extra", () => {
    expect(listOptionNames("large farmhouse pizza with cheese and jalapenos", cafeDishes)).toEqual([
      ["Large", "Extra Cheese", "Jalapeños"],
    ]);
  });

  it("takes no more options than a group allows", () => {
    expect(listOptionNames("half chicken biryani full")).toEqual([["Half"]]);
  });
});

describe("notes", () => {
  it.each([
    ["dal tadka no onion two butter naan", ["no onion", ""]],
    ["dal tadka, less oil and no garlic", ["less oil, no garlic"]],
    ["dal tadka without onion and garlic", ["without onion and garlic"]],
    ["dal tadka don't put onion", ["no onion"]],
    ["dal tadka without any onion", ["without onion"]],
    ["dal tadka not so spicy", ["not spicy"]],
    ["dal tadka pyaz nahi", ["pyaz nahi"]],
    ["दाल तड़का बिना प्याज़", ["बिना प्याज"]],
    ["half dal tadka", ["half"]],
    ["chicken biryani very spicy", ["very spicy"]],
    ["half chicken biryani extra spicy", [""]],
    ["masala chai sugar free", ["sugarfree"]],
    ["one dal tadka please", [""]],
  ])("reads %s", (transcript, expectedNotes) => {
    expect(matchSpeech(transcript, dishes).lines.map(({ note }) => note)).toEqual(expectedNotes);
  });
});

describe("low confidence", () => {
  it("returns the words that match nothing", () => {
    expect(matchSpeech("two sushi rolls and a coke please", dishes).unmatched).toEqual(["sushi rolls"]);
  });

  it("marks a shortened name as low-confidence", () => {
    expect(
      matchSpeech("chai and a masala chai", dishes).lines.map(({ isLowConfidence }) => isLowConfidence),
    ).toEqual([true, false]);
  });

  it("suggests every dish that an ambiguous phrase may mean, with the spoken count", () => {
    expect(matchSpeech("two lassi", dishes).suggestions).toMatchObject([
      {
        phrase: "lassi",
        alternatives: [
          { itemId: "Sweet Lassi", qty: 2 },
          { itemId: "Salted Lassi", qty: 2 },
        ],
      },
    ]);
  });

  it.each([
    ["half tandoori chicken", "Tandoori Chicken (Full)"],
    ["garlic bread", "Cheese Garlic Bread"],
    ["american chopsuey", "Americano"],
  ])("does not read %s as %s, even if it is the only dish", (transcript, name) => {
    expect(matchSpeech(transcript, createMenu(name)).lines).toEqual([]);
  });

  it("does not choose between dishes that differ only in brackets", () => {
    expect(matchSpeech("tandoori chicken", dishes).lines).toEqual([]);
  });
});

describe("arbitrary input", () => {
  function expectValidOrder(transcript: string, menu: SpeakableDish[]) {
    for (const { itemId, qty, note } of matchSpeech(transcript, menu).lines) {
      expect(menu.some(({ id }) => id === itemId)).toBe(true);
      expect(Number.isInteger(qty) && qty >= 1 && qty <= LIMITS.lineQuantity).toBe(true);
      expect(note.length).toBeLessThanOrEqual(LIMITS.noteLength);
    }
  }

  const word = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.integer({ min: 0x900, max: 0x97f }).map((code) => String.fromCharCode(code)) }),
    fc.constantFrom(...dishes.flatMap(({ name }) => [name, ...name.split(" ")])),
    fc.constantFrom(
      "and",
      "no",
      "extra",
      "half",
      "to",
      "do",
      "with",
      ",",
      "(",
      ")",
      "constructor",
      "__proto__",
    ),
    fc.bigInt().map(String),
  );
  const createText = (maxLength: number) =>
    fc.array(word, { maxLength, size: "max" }).map((words) => words.join(" "));

  it("returns valid lines for any transcript", () => {
    fc.assert(
      fc.property(createText(40), (transcript) => expectValidOrder(transcript, dishes)),
      { seed: 11, numRuns: 300 },
    );
  });

  it("returns valid lines for any dish names", () => {
    fc.assert(
      fc.property(fc.array(createText(5)), (names) =>
        expectValidOrder(
          names.join(" and "),
          names.map((name) => ({ id: name, name })),
        ),
      ),
      { seed: 11, numRuns: 200 },
    );
  });

  it.each(["a", "naan ", "2 ", "क", "no ", "half chicken biryani ", "\ufdfa"])(
    "finishes on 100,000 repeats of '%s'",
    (text) => {
      expectValidOrder(text.repeat(100_000), dishes);
    },
  );

  it("finishes when the words of a name can be regrouped in exponentially many ways", () => {
    expectValidOrder("na nana ".repeat(60), createMenu(`${"na ".repeat(26)}, ${"nana ".repeat(16)}`));
  });
});
