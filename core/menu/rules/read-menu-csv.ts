import { LIMITS } from "@/core/common/limits";
import { normalizeName } from "@/core/common/text";
import type { ImportedDish } from "../models/imported-dish.model";
import { hasUniqueNames } from "../models/modifier.model";
import { listBodyRows, type BodyRow } from "./csv/body-rows";
import { assertRowIsIntact, completeDish, readDishRow, type DishDraft } from "./csv/dish-row";
import { findTable } from "./csv/find-table";
import { findHeadings } from "./csv/headings";
import { convertToProblem, MenuCsvError, type MenuCsvProblem } from "./csv/problem";
import { formatRow, getCell, parseSheet } from "./csv/sheet";

export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_SIZE = MAX_CSV_MEGABYTES * 1_000_000;
/** Leaves room for headings and for one row per portion. */
const MAX_ROW_COUNT = 5 * LIMITS.menuItems;
const SPACE_BEFORE_OPENING_QUOTE = /([,;]) +(?="[^",;\n])/g;

export interface MenuCsv {
  /** `category` is empty for a dish that the sheet puts in none. */
  dishes: ImportedDish[];
  problems: MenuCsvProblem[];
}

/** A dish may repeat only to add a portion. */
function mergePortionRows(earlier: DishDraft, later: DishDraft): DishDraft {
  const prices = [...earlier.prices, ...later.prices];
  if (prices.some(({ name }) => name === "") || !hasUniqueNames(prices)) {
    throw new MenuCsvError("duplicateDish", later.name);
  }
  return { ...earlier, prices };
}

/** Gives each dish row its name and category. A row inherits a blank one from the rows above it. */
function fillDownLabels(rows: readonly BodyRow[]): { row: BodyRow; name: string; category: string }[] {
  const headings = findHeadings(rows);
  let [name, category] = ["", ""];
  return rows.flatMap((row) => {
    const { indexes } = row.columns;
    const categoryCell = row.hasBrokenQuotes ? "" : getCell(row, indexes.category);
    category = headings.get(row.number) ?? (categoryCell || category);
    const continuesDish = getCell(row, indexes.portion) !== "";
    name = getCell(row, indexes.name) || (continuesDish ? name : "");
    const isCategoryRow =
      headings.has(row.number) || (categoryCell !== "" && formatRow(row) === categoryCell);
    return isCategoryRow ? [] : [{ row, name, category }];
  });
}

function readDishes(rows: readonly BodyRow[], currency: string): MenuCsv {
  const entries = new Map<string, { draft: DishDraft; dish: ImportedDish }>();
  const problems: MenuCsvProblem[] = [];
  for (const { row, name, category } of fillDownLabels(rows)) {
    try {
      assertRowIsIntact(row);
      const key = `${normalizeName(category)}\n${normalizeName(name)}`;
      const earlierDraft = entries.get(key)?.draft;
      const rowDraft = readDishRow(row, { name, category }, currency);
      const draft = earlierDraft ? mergePortionRows(earlierDraft, rowDraft) : rowDraft;
      entries.set(key, { draft, dish: completeDish(draft) });
    } catch (error) {
      problems.push(convertToProblem(error, row.number));
    }
  }
  return { dishes: Array.from(entries.values(), ({ dish }) => dish), problems };
}

function readMenuOrThrow(sourceText: string, currency: string): MenuCsv {
  if (sourceText.length > MAX_CSV_SIZE) throw new MenuCsvError("tooLarge", MAX_CSV_MEGABYTES);
  if (sourceText.includes("\0")) throw new MenuCsvError("notUtf8Text");
  const text = sourceText.replace(/\r\n?/g, "\n").replace(SPACE_BEFORE_OPENING_QUOTE, "$1");
  const table = findTable(text, currency);
  const rows = parseSheet(text, table.delimiter);
  if (rows.length > MAX_ROW_COUNT) throw new MenuCsvError("tooManyDishes", LIMITS.menuItems);

  const menu = readDishes(listBodyRows(rows, table, currency), currency);
  if (menu.dishes.length > LIMITS.menuItems) throw new MenuCsvError("tooManyDishes", LIMITS.menuItems);
  if (menu.dishes.length === 0 && menu.problems.length === 0) throw new MenuCsvError("noDishes");
  return menu;
}

/** Reads a menu from CSV text or pasted cells. A row that cannot be read with certainty becomes a problem. */
export function readMenuCsv(text: string, currency: string): MenuCsv {
  try {
    return readMenuOrThrow(text, currency);
  } catch (error) {
    return { dishes: [], problems: [convertToProblem(error, null)] };
  }
}
