import { compact, maxBy } from "es-toolkit";
import { parseMoney } from "@/core/common/parse-number";
import { readHeader, type Columns } from "./columns";
import { MenuCsvError } from "./problem";
import { getCell, getFilledCells, parseSheet, type SheetRow } from "./sheet";

const DELIMITERS = ["\t", ";", ",", "|"];
/** How many rows are searched for the header and sampled beneath it. */
export const SAMPLE_ROW_COUNT = 100;
const FIRST_SERIAL_NUMBER = /^0*1\.?$/;
const OTHER_DELIMITERS = /[\t;|]/;

export interface Table {
  delimiter: string;
  /** 0 if the table has no header. */
  headerRowNumber: number;
  columns: Columns;
}

function findHeader(rows: readonly SheetRow[]): Omit<Table, "delimiter"> | null {
  for (const [index, row] of rows.entries()) {
    const columns = readHeader(row, rows.slice(index + 1));
    if (columns) return { headerRowNumber: row.number, columns };
  }
  return null;
}

/** Without a header, only a name and a price are unambiguous. A serial number may precede them. */
function inferListColumns(rows: readonly SheetRow[], currency: string): Columns | null {
  const firstDishRow = rows.find((row) => getFilledCells(row).length > 1);
  if (!firstDishRow) return null;
  const labels = FIRST_SERIAL_NUMBER.test(getCell(firstDishRow, 0))
    ? ["Number", "Name", "Price"]
    : ["Name", "Price"];
  const indexes = { name: labels.indexOf("Name"), price: labels.indexOf("Price") };
  const isList =
    parseMoney(getCell(firstDishRow, indexes.name), currency) === null &&
    parseMoney(getCell(firstDishRow, indexes.price), currency) !== null &&
    rows.every(({ cells }) => cells.length <= labels.length && !OTHER_DELIMITERS.test(cells.join()));
  return isList ? { labels, indexes, portionColumns: [], ambiguousLabels: [] } : null;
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
  for (const { delimiter, rows } of samples) {
    const columns = inferListColumns(rows, currency);
    if (columns) return { delimiter, headerRowNumber: 0, columns };
  }
  throw new MenuCsvError("noHeader");
}
