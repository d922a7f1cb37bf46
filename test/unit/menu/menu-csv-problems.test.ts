import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { importedDishSchema } from "@/core/menu/models/imported-dish.model";
import { MAX_CSV_SIZE, readMenuCsv } from "@/core/menu/rules/read-menu-csv";
import { buildMenuCsv } from "../../support/menu-data";

describe("an unreadable row is reported with its number and cause", () => {
  test.each([
    ["missingName", "Mains,,250,"],
    ["missingPrice", "Mains,Dal,,"],
    ["invalidPrice", "Mains,Pomfret,Market price,"],
    ["invalidPrice", "Mains,Cola,MRP,"],
    ["severalPrices", "Mains,Dal,120/220,"],
    ["invalidPrice", "Mains,Dal,1.250,"],
    ["invalidPrice", "Mains,Dal,-50,"],
    ["wrongCurrency", "Mains,Dal,$12,"],
    ["extraCells", "Mains,Raan,1,250,"],
    ["extraCells", "Mains,Raan,1,250"],
    ["extraCells", "Mains,Dal,250,Slow cooked, with cream"],
    ["brokenQuotes", 'Mains,"Dal,250,'],
    ["brokenCharacters", "Mains,Saut\uFFFDed Greens,250,"],
    ["brokenCharacters", "Mains,??? ????,250,"],
    ["textTooLong", `Mains,${"x".repeat(LIMITS.nameLength + 1)},250,`],
    ["duplicateDish", "mains,TIKKA,300,"],
  ])("%s: %s", (cause, row) => {
    expect(readMenuCsv(`Category,Item,Price,Description\nMains,Tikka,200,\n\n${row}`, "INR")).toMatchObject({
      dishes: [{ name: "Tikka", basePrice: 20_000 }],
      problems: [{ row: 4, cause }],
    });
  });
});

test("a second price in an unlabeled column is reported", () => {
  expect(readMenuCsv("Item,Price,\nBiryani,180,300", "INR").problems).toMatchObject([
    { cause: "extraCells" },
  ]);
});

test("malformed modifiers are reported", () => {
  const { problems } = readMenuCsv("Item,Price,Modifiers\nDosa,90,Extras|sometimes|0-1|Ghee", "INR");
  expect(problems).toMatchObject([{ row: 2, cause: "invalidModifiers" }]);
});

describe("the whole text is refused", () => {
  test.each([
    ["empty text", "noHeader", ""],
    ["three unlabeled columns", "noHeader", "Starters,Tikka,250"],
    ["no price column", "noHeader", "Item,Quantity\nPaneer,12"],
    ["descriptions but no names", "noHeader", "Category,Price,Description\nStarters,250,Smoky and mild"],
    ["an unknown label for names", "noHeader", "Preparation,Description,Price\nTikka,Smoky and mild,250"],
    ["prices in paise", "noHeader", "Item,Price (paise)\nTikka,25000"],
    ["only a header", "noDishes", "Item,Price\n"],
    ["two equally likely prices", "ambiguousColumns", "Item,AC Rate,Non AC Rate\nTikka,280,250"],
    ["tables side by side", "ambiguousColumns", "Item,Rate,,Dish,Price\nTikka,250,,Naan,50"],
    ["a workbook", "notUtf8Text", "PK\u0003\u0004\u0014\u0000"],
    ["too many dishes", "tooManyDishes", buildMenuCsv(LIMITS.menuItems + 1)],
    ["too much text", "tooLarge", "x".repeat(MAX_CSV_SIZE + 1)],
  ])("for %s", (_, cause, text) => {
    expect(readMenuCsv(text, "INR")).toMatchObject({ dishes: [], problems: [{ row: null, cause }] });
  });
});

test("any text yields only dishes that the server accepts", () => {
  const cell = fc.oneof(
    fc.constantFrom(
      "Item",
      "Price",
      "Half",
      "Full",
      "Size",
      "Tikka",
      "250",
      "1,250",
      "0",
      "",
      "-",
      '"',
      "'",
      "Total",
    ),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  const header = fc.constantFrom("Item,Price", "Category,Item,Half,Full", "Item,Size,Price,Station", "");
  const rows = fc.array(fc.array(cell, { maxLength: 4 }));
  fc.assert(
    fc.property(header, rows, (headerRow, cells) => {
      for (const dish of readMenuCsv([headerRow, ...cells].join("\n"), "INR").dishes) {
        importedDishSchema.parse({ ...dish, category: dish.category || "Other" });
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});
