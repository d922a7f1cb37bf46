import { sortBy } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import type { ImportedDish } from "../../models/imported-dish.model";
import { modifierGroupsInputSchema } from "../../models/modifier.model";
import type { BodyRow } from "./body-rows";
import { parseBoolean, parseDiet, parseVegFlag } from "./cell-values";
import { getPriceIndexes } from "./columns";
import { parseModifierText } from "./modifier-text";
import { createPortionGroup, readPrices, type PortionPrice } from "./prices";
import { MenuCsvError } from "./problem";
import { formatRow, getCell } from "./sheet";

/** A dish whose prices may continue in later rows. */
export interface DishDraft extends Omit<ImportedDish, "basePrice"> {
  prices: PortionPrice[];
}

/** A decoder's replacement character, or the question marks that a legacy encoding substitutes for letters. */
const LOST_CHARACTERS = /\uFFFD|(^|\s)\?{2,}/;
const THOUSANDS_GROUP = /^\d{3}(\.\d+)?(\/-)?$/;

/** Detects an unquoted delimiter, as in `1,250`, and a second price in an unlabeled column. */
function isMisaligned(row: BodyRow): boolean {
  const { labels, indexes } = row.columns;
  if (row.cells.slice(labels.length).some((cell) => cell !== "")) return true;
  const priceIndexes = getPriceIndexes(row.columns);
  const textIndexes = [
    indexes.category,
    indexes.description,
    indexes.station,
    indexes.diet,
    indexes.available,
  ];
  return priceIndexes.some((priceIndex) => {
    const nextCell = getCell(row, priceIndex + 1);
    if (labels[priceIndex + 1] === "") return /^₹?\s?\d/.test(nextCell);
    const expectsNoNumber = row.cells.length > labels.length || textIndexes.includes(priceIndex + 1);
    return expectsNoNumber && /^\D*\d{1,2}$/.test(getCell(row, priceIndex)) && THOUSANDS_GROUP.test(nextCell);
  });
}

export function assertRowIsIntact(row: BodyRow): void {
  if (row.hasBrokenQuotes) throw new MenuCsvError("brokenQuotes", formatRow(row));
  if (isMisaligned(row)) throw new MenuCsvError("extraCells", formatRow(row));
}

function validateText(text: string, maxLength: number = LIMITS.nameLength): string {
  if (LOST_CHARACTERS.test(text)) throw new MenuCsvError("brokenCharacters", text);
  if (text.length > maxLength) throw new MenuCsvError("textTooLong", text);
  return text;
}

export function readDishRow(
  row: BodyRow,
  { name, category }: Pick<ImportedDish, "name" | "category">,
  currency: string,
): DishDraft {
  const { indexes, portionColumns } = row.columns;
  const getMultilineCell = (index: number | undefined): string =>
    index === undefined ? "" : (row.cells[index] ?? "");
  if (name === "") throw new MenuCsvError("missingName", formatRow(row));
  const prices = readPrices(row, currency);
  if (prices.length === 0) throw new MenuCsvError("missingPrice", name);
  return {
    name: validateText(name),
    category: validateText(category),
    prices: prices.map((price) => ({ ...price, name: validateText(price.name) })),
    description: validateText(getMultilineCell(indexes.description), LIMITS.descriptionLength) || null,
    station: validateText(getCell(row, indexes.station)) || null,
    diet: parseDiet(getCell(row, indexes.diet)) ?? parseVegFlag(getCell(row, indexes.isVeg)),
    definesPortions: portionColumns.length > 0 || indexes.portion !== undefined,
    available: parseBoolean(getCell(row, indexes.available)),
    modifierGroups: parseModifierText(validateText(getMultilineCell(indexes.modifiers), Infinity), currency),
  };
}

/** The lowest price becomes the base price. Several prices become a required portion group. */
export function completeDish({ prices, ...dish }: DishDraft): ImportedDish {
  const basePrice = Math.min(...prices.map(({ amount }) => amount));
  if (prices.length === 1) return { ...dish, basePrice };
  const modifierGroups = [createPortionGroup(sortBy(prices, ["amount"]), basePrice), ...dish.modifierGroups];
  if (!modifierGroupsInputSchema.safeParse(modifierGroups).success) {
    throw new MenuCsvError("invalidModifiers", prices.map(({ name }) => name).join(", "));
  }
  return { ...dish, basePrice, modifierGroups };
}
