import { partition } from "es-toolkit";
import { parseMoney } from "@/core/common/parse-number";
import { findPortionColumns, getPriceIndexes, readHeader, type Columns } from "./columns";
import { SAMPLE_ROW_COUNT, type Table } from "./find-table";
import { MenuCsvError } from "./problem";
import { formatRow, getCell, getFilledCells, type SheetRow } from "./sheet";

/** A row beneath the header, with the columns that apply to it. */
export interface BodyRow extends SheetRow {
  columns: Columns;
}

const TOTAL_LABEL = /^((grand|sub)[ -]?)?totals?( (items|dishes|amount))?:?$|^(कुल|योग|कुल योग)$/i;
const PRICE_LABEL = /^(price|rate)$/i;

function isTotalRow(row: SheetRow, currency: string): boolean {
  const texts = getFilledCells(row).filter((cell) => parseMoney(cell, currency) === null);
  return texts.length === 1 && texts.every((text) => TOTAL_LABEL.test(text));
}

/** Reads a row such as `Pizza, Small, Large`, which relabels the price columns and may also be a heading. */
function readPriceSubheader(row: SheetRow, columns: Columns): BodyRow | null {
  const priceIndexes = getPriceIndexes(columns);
  const portionColumns = findPortionColumns(row).filter(({ index }) => index !== columns.indexes.name);
  const priceIndex = priceIndexes.find((index) => PRICE_LABEL.test(getCell(row, index)));
  const namesPortions =
    portionColumns.length > 1 && portionColumns.some(({ index }) => priceIndexes.includes(index));
  if (priceIndex === undefined && !namesPortions) return null;

  const relabeledColumns = { ...columns, indexes: { ...columns.indexes, price: priceIndex }, portionColumns };
  const [labels, cells] = [[...columns.labels], [...row.cells]];
  for (const index of getPriceIndexes(relabeledColumns)) {
    labels[index] = getCell(row, index);
    cells[index] = "";
  }
  return { ...row, cells, columns: { ...relabeledColumns, labels } };
}

function assertUnambiguous({ ambiguousLabels }: Columns): void {
  if (ambiguousLabels.length > 0) throw new MenuCsvError("ambiguousColumns", ambiguousLabels.join(", "));
}

/** Drops titles, totals and repeated headers. A later header replaces the columns for the rows beneath it. */
export function listBodyRows(rows: readonly SheetRow[], table: Table, currency: string): BodyRow[] {
  const [topRows, lowerRows] = partition(rows, ({ number }) => number <= table.headerRowNumber);
  const titleRows = topRows.slice(0, -1);
  const titles = new Set(titleRows.map(formatRow));
  const bodyRows: BodyRow[] = [];
  let { columns } = table;
  let hasSectionTitles = false;
  assertUnambiguous(columns);

  for (const [index, row] of lowerRows.entries()) {
    if (titles.has(formatRow(row)) || isTotalRow(row, currency)) continue;
    if (
      getPriceIndexes(columns).some((priceIndex) => parseMoney(getCell(row, priceIndex), currency) !== null)
    ) {
      bodyRows.push({ ...row, columns });
      continue;
    }
    const nextColumns = readHeader(row, lowerRows.slice(index + 1, index + SAMPLE_ROW_COUNT));
    if (nextColumns) {
      assertUnambiguous(nextColumns);
      columns = nextColumns;
      hasSectionTitles ||= bodyRows.slice(-1).some((previousRow) => getFilledCells(previousRow).length === 1);
      continue;
    }
    const bodyRow = readPriceSubheader(row, columns) ?? { ...row, columns };
    columns = bodyRow.columns;
    if (getFilledCells(bodyRow).length > 0) bodyRows.push(bodyRow);
  }

  // If later headers stand beneath their section's title, so does the first one.
  const firstTitleRow = hasSectionTitles && table.columns.indexes.category === undefined && titleRows.at(-1);
  return firstTitleRow ? [{ ...firstTitleRow, columns: table.columns }, ...bodyRows] : bodyRows;
}
