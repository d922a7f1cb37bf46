import { describe, expect, test } from "vitest";
import { readMenuCsv } from "@/core/menu/rules/read-menu-csv";
import { buildPortionGroup } from "../../support/menu-data";

/** Returns the dishes as `category/name/basePrice`, followed by any problems. */
function summarizeCsv(text: string) {
  const { dishes, problems } = readMenuCsv(text, "INR");
  return [...dishes.map(({ category, name, basePrice }) => `${category}/${name}/${basePrice}`), ...problems];
}

function readFirstDish(text: string) {
  return readMenuCsv(text, "INR").dishes[0];
}

describe("layouts of one dish", () => {
  test.each([
    ["other header words", "Section,Dish,Rate\nStarters,Tikka,1250"],
    ["any order and case", "ITEM PRICE,item_name,Categories\n1250,Tikka,Starters"],
    ["joined header words", "CategoryName,ITEMNAME,unitPrice\nStarters,Tikka,1250"],
    ["qualified headers", "Category *,Name of the Item (English),Price (incl. GST)\nStarters,Tikka,1250"],
    ["Hindi headers", "श्रेणी,व्यंजन का नाम,क़ीमत\nStarters,Tikka,१२५०"],
    ["semicolons and decimal commas", "Category;Item;Price\nStarters;Tikka;1.250,00"],
    ["spaces before quotes", 'Category, Item, Price\nStarters, "Tikka", "₹1,250"'],
    ["tabs", "Category\tItem\tPrice\nStarters\tTikka\t₹1,250"],
    ["a byte order mark and CRLF", '\uFEFF"Category","Item","Price"\r\n"Starters","Tikka","Rs. 1,250/-"\r\n'],
    [
      "a title and empty rows",
      "Spice Garden, Menu, Prices\n;;\nCategory;Item;Price\n\nStarters;Tikka;1250\n;;",
    ],
    ["an empty first column", ",Category,Item,Price\n,Starters,Tikka,1250"],
    ["a Markdown table", "| Category | Item | Price |\n|---|---|--:|\n| Starters | Tikka | 1250 |"],
    ["a cost column", "Category,Item,Cost Price,Selling Price\nStarters,Tikka,400,1250"],
    ["a delivery price", "Category,Item,Zomato Price,Price\nStarters,Tikka,1400,1250"],
    ["a sale price", "Category,Name,Sale price,Regular price\nStarters,Tikka,999,1250"],
    ["item codes", "Item,Description,Category,Price\nS01,Tikka,Starters,1250"],
    ["a Type column of categories", "Type,Item,Price\nStarters,Tikka,1250"],
    ["a Category column of diets", "Category,Section,Item,Price\nVeg,Starters,Tikka,1250"],
    ["an unlabeled category column", ",Item,Price\nStarters,Tikka,1250"],
    ["a misspelled label", "Food Catagory,Item,Cost\nStarters,Tikka,1250"],
    ["a total row", "Category,Item,Price\nStarters,Tikka,1250\n,Total,1250"],
    [
      "a repeated page header",
      "Menu\nCategory,Item,Price\nStarters,,\nMenu\nCategory,Item,Price\n,Tikka,1250",
    ],
  ])("%s", (_, text) => {
    expect(summarizeCsv(text)).toEqual(["Starters/Tikka/125000"]);
  });
});

describe("categories", () => {
  const EXPECTED_DISHES = ["Starters/Tikka/25000", "Starters/Samosa/4000", "Breads/Naan/5000"];

  test.each([
    ["only on a group's first row", "Category,Item,Price\nStarters,Tikka,250\n,Samosa,40\nBreads,Naan,50"],
    ["on rows of their own", "Category,Item,Price\nStarters,,\n,Tikka,250\n,Samosa,40\nBreads,,\n,Naan,50"],
    ["as headings", "Item,Price\nStarters,\nTikka,250\nSamosa,40\nBreads,\nNaan,50"],
    [
      "as decorated headings",
      "No,Item,Price\n-- Starters --\n1,Tikka,250\n2,Samosa,40\n-- Breads --\n3,Naan,50",
    ],
    ["above repeated headers", "Starters\nItem,Price\nTikka,250\nSamosa,40\n\nBreads\nRate,Item\n50,Naan"],
    ["with ditto marks", "Category,Item,Price\nStarters,Tikka,250\n-do-,Samosa,40\nBreads,Naan,50"],
    ["in a numbered list with no header", "Starters\n1,Tikka,250\n2,Samosa,40\nBreads\n3,Naan,50"],
    ["in a list with no header", "Starters\nTikka\t250\nSamosa\t40\nBreads\nNaan\t50"],
  ])("%s", (_, text) => {
    expect(summarizeCsv(text)).toEqual(EXPECTED_DISHES);
  });

  test("one name in two categories is two dishes", () => {
    expect(summarizeCsv("Category,Item,Price\nLunch,थाली,200\nDinner,थाली,300")).toEqual([
      "Lunch/थाली/20000",
      "Dinner/थाली/30000",
    ]);
  });

  test.each([
    ["no headings", "Item,Price\nTikka,250\nSamosa,\nPakora,60", ""],
    ["headings in capitals", "Item,Price\nSTARTERS,\nTikka,250\nSamosa,\nPakora,60", "STARTERS"],
    [
      "headings after empty rows",
      "Item,Price\nSoups,\nRasam,90\n\nSnacks,\nTikka,250\nSamosa,\nPakora,60",
      "Snacks",
    ],
  ])("a dish without a price is no heading in a sheet with %s", (_, text, category) => {
    expect(summarizeCsv(text).slice(-2)).toMatchObject([
      `${category}/Pakora/6000`,
      { cause: "missingPrice" },
    ]);
  });
});

describe("portions", () => {
  test.each([
    ["Half and Full columns", "Item,Half,Full\nBiryani,180,300"],
    ["the larger portion first", "Item,Full Plate (₹),Price (Half)\nBiryani,300,180"],
    ["Price beside Half", "Item,Price,Half Price\nBiryani,300,180"],
    ["a header on two rows", "Item,Price,\n,Half,Full\nBiryani,180,300"],
    ["two prices in one cell", "Item,Rate (Half/Full)\nBiryani,180 / 300"],
    ["variation prices", "Item,Price,Variation,Variation Price\nBiryani,0,Half,180\n,,Full,300"],
    ["one row per portion", "Item,Size,Price\nBiryani,Half,180\n,Full,300"],
  ])("%s become a required group", (_, text) => {
    expect(readFirstDish(text)).toMatchObject({
      basePrice: 18_000,
      modifierGroups: [buildPortionGroup({ Half: 0, Full: 12_000 })],
    });
  });

  test.each(["", "-", "NA", "0"])("a Half price of %j leaves a dish with one price", (halfPrice) => {
    expect(readFirstDish(`Item,Half,Full\nNaan,${halfPrice},50`)).toMatchObject({
      basePrice: 5000,
      modifierGroups: [],
    });
  });

  test("a heading can rename the portions beneath it", () => {
    expect(readFirstDish("Item,Half,Full\nWhisky,30ml,60ml\nAmrut,300,550")).toMatchObject({
      category: "Whisky",
      modifierGroups: [buildPortionGroup({ "30 ml": 0, "60 ml": 25_000 })],
    });
  });
});

describe("optional columns", () => {
  test.each([
    ["Veg/Non-Veg", "Non Veg", { diet: "nonVeg" }],
    ["Type", "Egg", { diet: "egg" }],
    ["Is Veg?", "no", { diet: "nonVeg" }],
    ["Available", "FALSE", { available: false }],
    ["Station", "Tandoor", { station: "Tandoor" }],
    ["Description", '"Smoky, with ""mint"""', { description: 'Smoky, with "mint"' }],
  ])("%s", (label, cell, expectedFields) => {
    expect(readFirstDish(`Item,Price,${label}\nTikka,250,${cell}`)).toMatchObject(expectedFields);
  });
});
