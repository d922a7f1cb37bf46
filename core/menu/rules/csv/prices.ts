import { LIMITS } from "@/core/common/limits";
import { parseMoney } from "@/core/common/parse-number";
import type { ModifierGroup } from "../../models/modifier.model";
import type { BodyRow } from "./body-rows";
import type { PortionColumn } from "./columns";
import { MenuCsvError } from "./problem";
import { getCell } from "./sheet";

export interface PortionPrice {
  /** Empty for a dish with one price. */
  name: string;
  amount: number;
}

const NO_PRICE_PATTERN = /^([₹\s]*[-–—_]*|n\.?\/?a\.?|nil|null|none|x)$/i;
const SEVERAL_PRICES_PATTERN = /\d ?\/ ?₹?\d/;
const PART_PORTION = /^(half|quarter|qtr|हाफ|आधा|आधी|क्वार्टर)/i;
const FULL_PORTION = /^(full|फुल|पूरा|पूरी)/i;

/** Returns `null` for a cell that is blank or says that there is no price. */
function parsePriceCell(cell: string, currency: string): number | null {
  if (NO_PRICE_PATTERN.test(cell)) return null;
  if ((currency === "INR" ? /[$€£¥]/ : /₹/).test(cell)) throw new MenuCsvError("wrongCurrency", cell);
  if (SEVERAL_PRICES_PATTERN.test(cell)) throw new MenuCsvError("severalPrices", cell);
  const amount = parseMoney(cell, currency);
  if (amount === null || amount > LIMITS.amount) throw new MenuCsvError("invalidPrice", cell);
  return amount;
}

function readPortionColumn(row: BodyRow, { index, names }: PortionColumn, currency: string): PortionPrice[] {
  const cell = getCell(row, index);
  const parts = names.length > 1 ? cell.replace(/\/-/g, "").split("/") : [cell];
  if (parts.length > 1 && parts.length !== names.length) throw new MenuCsvError("invalidPrice", cell);
  return names.flatMap((name, partIndex) => {
    const amount = parsePriceCell(parts[partIndex]?.trim() ?? "", currency);
    // Sheets also write 0 for a portion that is not served.
    return amount ? [{ name, amount }] : [];
  });
}

/** Names the price in a plain Price column that stands beside portion columns. */
function nameUnlabeledPortion(amount: number, portions: readonly PortionPrice[]): string {
  const hasPartPortion = portions.some(({ name }) => PART_PORTION.test(name));
  const fullPortion = portions.find(({ name }) => FULL_PORTION.test(name));
  if (hasPartPortion && !fullPortion) return "Full";
  return !hasPartPortion && fullPortion && amount < fullPortion.amount ? "Half" : "Regular";
}

export function readPrices(row: BodyRow, currency: string): PortionPrice[] {
  const { indexes, portionColumns } = row.columns;
  const portions = portionColumns.flatMap((column) => readPortionColumn(row, column, currency));
  const amount = parsePriceCell(getCell(row, indexes.portionPrice) || getCell(row, indexes.price), currency);
  if (amount === null) return portions;
  if (portions.length === 0) return [{ name: getCell(row, indexes.portion), amount }];
  if (amount === 0 || portions.some((portion) => portion.amount === amount)) return portions;
  return [...portions, { name: nameUnlabeledPortion(amount, portions), amount }];
}

/** `prices` must be in ascending order, starting at `basePrice`. */
export function createPortionGroup(prices: readonly PortionPrice[], basePrice: number): ModifierGroup {
  const options = prices.map(({ name, amount }) => ({ name, priceDelta: amount - basePrice }));
  return { id: "portion", name: "Portion", required: true, min: 1, max: 1, options };
}
