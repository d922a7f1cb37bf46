import { compact, difference, range, sortBy } from "es-toolkit";
import { normalizeName } from "@/core/common/text";
import { parseDiet } from "./cell-values";
import {
  matchHeaderLabel,
  parsePortionNames,
  WEAK_RANK,
  type Field,
  type HeaderMatch,
} from "./header-labels";
import { getCell, getFilledCells, type SheetRow } from "./sheet";

export interface PortionColumn {
  index: number;
  /** With several names, a cell holds their prices separated by slashes. */
  names: string[];
}

export interface Columns {
  labels: string[];
  indexes: Partial<Record<Field, number>>;
  portionColumns: PortionColumn[];
  /** Name or price labels between which the reader cannot choose. */
  ambiguousLabels: string[];
}

interface Column {
  index: number;
  label: string;
  /** The filled cells of the first rows. */
  samples: string[];
}
type Candidate = Column & HeaderMatch;

const ITEM_CODE = /^[A-Z]{0,4}[-_]?\d+\.?$/;
const UNLABELED_GROUP_MATCH: HeaderMatch = { field: "type", rank: WEAK_RANK };

function isPriceLabel(label: string): boolean {
  const field = matchHeaderLabel(label)?.field;
  return field === "price" || field === "portionPrice" || parsePortionNames(label).length > 0;
}

function isText(cell: string): boolean {
  return cell.length > 2 && !ITEM_CODE.test(cell);
}

/** Corrects a label's match where the cells show that the column holds something else. */
function matchColumn({ index, label, samples }: Column): HeaderMatch[] {
  const isMostly = (predicate: (cell: string) => unknown): boolean =>
    samples.filter(predicate).length > samples.length / 2;
  const isUnlabeledGroupColumn = index === 0 && label === "" && isMostly(isText);
  const match = isUnlabeledGroupColumn ? UNLABELED_GROUP_MATCH : matchHeaderLabel(label);
  if (!match) return [];
  const weakDiet: HeaderMatch = { field: "diet", rank: WEAK_RANK };
  if (match.field === "type")
    return [isMostly(parseDiet) ? weakDiet : { field: "category", rank: WEAK_RANK }];
  if (match.field === "category" && isMostly(parseDiet)) return [weakDiet, { ...match, rank: WEAK_RANK + 1 }];
  const isCodeColumn = /^(item|product)\W*$/i.test(label) && isMostly((cell) => ITEM_CODE.test(cell));
  return isCodeColumn ? [] : [match];
}

export function findPortionColumns(row: SheetRow): PortionColumn[] {
  return row.cells
    .map((label, index) => ({ index, names: parsePortionNames(label) }))
    .filter(({ names }) => names.length > 0);
}

function classifyColumns(
  header: SheetRow,
  sampleRows: readonly SheetRow[],
): { candidates: Candidate[]; portionColumns: PortionColumn[] } {
  const sizedColumns = findPortionColumns(header);
  const candidates: Candidate[] = [];
  const portionColumns: PortionColumn[] = [];
  header.cells.forEach((label, index) => {
    const column = { index, label, samples: compact(sampleRows.map((row) => getCell(row, index))) };
    const sizedColumn = sizedColumns.find((entry) => entry.index === index);
    if (!sizedColumn) {
      candidates.push(...matchColumn(column).map((match) => ({ ...column, ...match })));
    } else if (sizedColumns.length === 1 && sizedColumn.names.join() === "Regular") {
      candidates.push({ ...column, field: "price", rank: 0 });
    } else if (sizedColumn.names.length > 1 && !column.samples.some((cell) => /\d/.test(cell))) {
      candidates.push({ ...column, field: "portion", rank: 0 });
    } else {
      portionColumns.push(sizedColumn);
    }
  });
  return { candidates: sortBy(candidates, ["rank", "index"]), portionColumns };
}

/** Names and prices that alternate belong to tables that stand side by side. */
function findSideBySideColumns(candidates: readonly Candidate[]): Candidate[] {
  const columns = sortBy(
    candidates.filter(({ field, rank }) => (field === "name" || field === "price") && rank < WEAK_RANK),
    ["index"],
  );
  return /name,price,(name,)+price/.test(columns.map(({ field }) => field).join()) ? columns : [];
}

function findAmbiguousLabels(candidates: readonly Candidate[]): string[] {
  const prices = candidates.filter(({ field }) => field === "price");
  const names = candidates.filter(({ field }) => field === "name");
  const conflictGroups = [
    findSideBySideColumns(candidates),
    names.filter(({ label }) => normalizeName(label) === normalizeName(names[0]?.label ?? "")),
    prices.filter(({ rank }) => rank === prices[0]?.rank),
  ];
  return conflictGroups.find(({ length }) => length > 1)?.map(({ label }) => label) ?? [];
}

/** Accounting exports label the name "Description". It then precedes the price and any unknown text column. */
function isDescriptionTheName(
  { description, price, ...others }: Columns["indexes"],
  sampleRows: readonly SheetRow[],
): boolean {
  if (description === undefined || (price !== undefined && price < description)) return false;
  const dishRows = sampleRows.filter((row) => getCell(row, description) !== "");
  return difference(range(description), Object.values(others)).every(
    (index) => !dishRows.some((row) => isText(getCell(row, index))),
  );
}

/** Returns `null` unless `header` names a dish column and a price column. */
export function readHeader(header: SheetRow, sampleRows: readonly SheetRow[]): Columns | null {
  if (!getFilledCells(header).some(isPriceLabel)) return null;
  const { candidates, portionColumns } = classifyColumns(header, sampleRows);
  const usableCandidates = candidates.filter(
    ({ field, rank }) => field !== "price" || rank < WEAK_RANK || portionColumns.length < 2,
  );
  const indexes: Columns["indexes"] = {};
  for (const { field, index } of usableCandidates) indexes[field] ??= index;
  indexes.price ??= indexes.portionPrice;
  if (indexes.name === undefined && isDescriptionTheName(indexes, sampleRows)) {
    indexes.name = indexes.description;
    delete indexes.description;
  }
  if (indexes.name === undefined || (indexes.price === undefined && portionColumns.length === 0)) return null;
  return {
    labels: header.cells,
    indexes,
    portionColumns,
    ambiguousLabels: findAmbiguousLabels(usableCandidates),
  };
}

export function getPriceIndexes({ indexes, portionColumns }: Columns): number[] {
  const portionIndexes = portionColumns.map(({ index }) => index);
  return indexes.price === undefined ? portionIndexes : [indexes.price, ...portionIndexes];
}
