import Papa from "papaparse";

export interface SheetRow {
  /** 1-based, counting blank rows. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** Text that a spreadsheet would evaluate, or convert to a number or a date. An apostrophe prefix prevents it. */
export const NON_TEXT_PATTERN = /^'*([=+\-@]|\d[\d\s.,:/%-]*$)/;
/** Zero-width joiners are kept, because Indic scripts need them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const BLANK_OR_RULE_PATTERN = /^[-=_*:]*$/;

function cleanCell(cell: string): string {
  const text = cell.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
  if (text.startsWith("'") && NON_TEXT_PATTERN.test(text)) return text.slice(1);
  return /^=?"([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Returns the rows that have content. `rowLimit` 0 reads all rows. */
export function parseSheet(text: string, delimiter: string, rowLimit = 0): SheetRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowLimit });
  const brokenRowIndexes = new Set(errors.map(({ row }) => row));
  return data
    .map((cells, index) => ({
      number: index + 1,
      cells: cells.map(cleanCell),
      hasBrokenQuotes: brokenRowIndexes.has(index),
    }))
    .filter(({ cells, hasBrokenQuotes }) => hasBrokenQuotes || !BLANK_OR_RULE_PATTERN.test(cells.join("")));
}

/** Returns the cell on one line. It is empty if the sheet has no such column. */
export function getCell({ cells }: SheetRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "").replace(/\s+/g, " ");
}

export function getFilledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell !== "").map((cell) => cell.replace(/\s+/g, " "));
}

export function formatRow(row: SheetRow): string {
  return getFilledCells(row).join(" · ");
}
