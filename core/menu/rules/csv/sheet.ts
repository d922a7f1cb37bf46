import Papa from "papaparse";

export interface SheetRow {
  /** 1-based, counting blank rows. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** Text that a spreadsheet would evaluate, unquote, or convert to a number or a date. An apostrophe prefix prevents it. */
export const NON_TEXT_PATTERN = /^'*([=+\-@"]|\d[\d\s.,:/%-]*$)/;
/** Zero-width joiners are kept, because Indic scripts need them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const MAX_COLUMN_COUNT = 256;
/** Longer than any valid cell, so a truncated cell still fails validation. */
const MAX_CELL_LENGTH = 65_536;
const DITTO_MARK = /^\s*(["”〃]|-do-)\s*$/i;
const BLANK_OR_RULE_PATTERN = /^[-=_*:]*$/;

function cleanCell(cell: string): string {
  const text = cell.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim().slice(0, MAX_CELL_LENGTH);
  if (text.startsWith("'") && NON_TEXT_PATTERN.test(text)) return text.slice(1);
  return /^=?"([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Returns the rows that have content. `rowLimit` 0 reads all rows. */
export function parseSheet(text: string, delimiter: string, rowLimit = 0): SheetRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowLimit });
  const brokenRowIndexes = new Set(errors.map(({ row }) => row));
  const rows: SheetRow[] = [];
  data.forEach((rawCells, rowIndex) => {
    const cells = rawCells
      .slice(0, MAX_COLUMN_COUNT)
      .map((cell, columnIndex) =>
        DITTO_MARK.test(cell) ? (rows.at(-1)?.cells[columnIndex] ?? "") : cleanCell(cell),
      );
    const hasBrokenQuotes = brokenRowIndexes.has(rowIndex);
    if (hasBrokenQuotes || !BLANK_OR_RULE_PATTERN.test(cells.join(""))) {
      rows.push({ number: rowIndex + 1, cells, hasBrokenQuotes });
    }
  });
  return rows;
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
