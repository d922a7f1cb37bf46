import { compact, maxBy } from "es-toolkit";
import { parseMoney } from "@/core/common/parse-number";
import { readHeader, type Columns } from "./columns";
import { MenuCsvError } from "./problem";
import { getCell, getFilledCells, parseSheet, type SheetRow } from "./sheet";

const DELIMITERS = ["\t", ";", ",", "|"];
/** How many rows are searched for the header and sampled beneath it. */
export const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 1024;
const NAME_AND_PRICE_COLUMNS: Columns = {
  labels: ["Name", "Price"],
  indexes: { name: 0, price: 1 },
  portionColumns: [],
  ambiguousLabels: [],
};

export interface Table {
  delimiter: string;
  /** 0 if the table has no header. */
  headerRowNumber: number;
  columns: Columns;
}

function findHeader(rows: readonly SheetRow[]): Omit<Table, "delimiter"> | null {
  for (const [index, row] of rows.entries()) {
    const columns = row.cells.length <= MAX_COLUMN_COUNT ? readHeader(row, rows.slice(index + 1)) : null;
    if (columns) return { headerRowNumber: row.number, columns };
  }
  return null;
}

/** The only layout that is unambiguous without a header. */
function isNameAndPriceList(rows: readonly SheetRow[], currency: string): boolean {
  const firstPair = rows.find((row) => getFilledCells(row).length > 1);
  return (
    firstPair !== undefined &&
    parseMoney(getCell(firstPair, 0), currency) === null &&
    parseMoney(getCell(firstPair, 1), currency) !== null &&
    rows.every(
      ({ cells }) =>
        cells.length <= 2 && !DELIMITERS.some((other) => other !== "," && cells[0]?.includes(other)),
    )
  );
}

/** Chooses the delimiter that yields the most known labels, which title rows and decimal commas cannot skew. */
export function findTable(text: string, currency: string): Table {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseSheet(text, delimiter, SAMPLE_ROW_COUNT),
  }));
  const tables = samples.map(({ delimiter, rows }) => {
    const header = findHeader(rows);
    return header && { ...header, delimiter };
  });
  const table = maxBy(
    compact(tables),
    ({ columns }) => Object.keys(columns.indexes).length + columns.portionColumns.length,
  );
  if (table) return table;
  const list = samples.find(({ rows }) => isNameAndPriceList(rows, currency));
  if (!list) throw new MenuCsvError("noHeader");
  return { delimiter: list.delimiter, headerRowNumber: 0, columns: NAME_AND_PRICE_COLUMNS };
}
