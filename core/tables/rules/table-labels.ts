import { range, sortBy, uniq } from "es-toolkit";
import { getNaturalSortKey } from "@/core/common/text";
import type { Table } from "../models/table.model";

const TRAILING_NUMBER = /^(.*?)(\d{1,9})$/;

/** Counts up from `firstLabel`: `T9` gives `T9`, `T10`; `Patio` gives `Patio 1`, `Patio 2`. */
export function createLabelRun(firstLabel: string, count: number): string[] {
  if (count === 1) return [firstLabel];
  const [, prefix = `${firstLabel} `, digits = "1"] = TRAILING_NUMBER.exec(firstLabel) ?? [];
  return range(count).map((index) => prefix + String(Number(digits) + index).padStart(digits.length, "0"));
}

export function suggestNextLabel(tables: readonly Table[]): string {
  const numbers = tables.map(({ label }) => Number(label)).filter(Number.isSafeInteger);
  return String(Math.max(0, ...numbers) + 1);
}

export function sortTables(tables: readonly Table[]): Table[] {
  const keyedTables = tables.map((table) => ({ table, sortKey: getNaturalSortKey(table.label) }));
  return sortBy(keyedTables, ["sortKey"]).map(({ table }) => table);
}

/** Includes the empty string if any table has no area. */
export function listAreas(tables: readonly Table[]): string[] {
  return uniq(tables.map(({ area }) => area));
}
