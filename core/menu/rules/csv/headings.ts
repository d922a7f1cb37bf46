import { isEqual, trim } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import type { BodyRow } from "./body-rows";
import { formatRow, getCell, getFilledCells } from "./sheet";

const DECORATION_CHARACTERS = [..." -–—=*#_~:[]<>"];

function getHeadingText(row: BodyRow): string {
  return trim(formatRow(row), DECORATION_CHARACTERS);
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function getStyle(row: BodyRow): { columnIndex: number; isUpperCase: boolean; isDecorated: boolean } {
  return {
    columnIndex: row.cells.findIndex((cell) => cell !== ""),
    isUpperCase: isUpperCase(formatRow(row)),
    isDecorated: getHeadingText(row) !== formatRow(row),
  };
}

function canBeHeading(row: BodyRow): boolean {
  const text = getHeadingText(row);
  return (
    row.columns.indexes.category === undefined &&
    !row.hasBrokenQuotes &&
    getFilledCells(row).length === 1 &&
    text.length <= LIMITS.nameLength &&
    /[^\d\s.,₹]/.test(text)
  );
}

/** True if the row's column, decoration or capitals set it apart from the dish names. */
function hasHeadingStyle(row: BodyRow, hasMixedCaseNames: boolean): boolean {
  const style = getStyle(row);
  return (
    style.columnIndex !== row.columns.indexes.name ||
    style.isDecorated ||
    (style.isUpperCase && hasMixedCaseNames)
  );
}

/**
 * Maps row numbers to the categories that they start, for a sheet with no category column. A row with one cell
 * may instead be a dish that lacks its price. It counts as a heading if it is styled as one, or if the table
 * opens with a heading of the same style and spacing.
 */
export function findHeadings(rows: readonly BodyRow[]): Map<number, string> {
  const dishRows = new Set(rows.filter((row) => !canBeHeading(row)));
  const hasMixedCaseNames = [...dishRows].some((row) =>
    /[a-z]{3}/.test(getCell(row, row.columns.indexes.name)),
  );
  const candidates = rows.flatMap((row, index) => {
    const nextRow = rows[index + 1];
    const followsGap = rows[index - 1]?.number !== row.number - 1;
    return dishRows.has(row)
      ? []
      : [{ row, followsGap, precedesDish: nextRow !== undefined && dishRows.has(nextRow) }];
  });

  const openingRow = rows[rows.findIndex((row) => dishRows.has(row)) - 1];
  const sameStyleCandidates = candidates.filter(
    ({ row, precedesDish }) =>
      openingRow && row !== openingRow && precedesDish && isEqual(getStyle(row), getStyle(openingRow)),
  );
  const usesGaps = sameStyleCandidates.some(({ followsGap }) => followsGap);
  const headings = [
    ...candidates.filter(({ row }) => row === openingRow || hasHeadingStyle(row, hasMixedCaseNames)),
    ...sameStyleCandidates.filter(({ followsGap }) => followsGap || !usesGaps),
  ];
  return new Map(headings.map(({ row }) => [row.number, getHeadingText(row)]));
}
