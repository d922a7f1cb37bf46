import { cloneDeep, mergeWith } from "es-toolkit";
import { salesTotalsSchema, type SalesTotals } from "../models/sales-totals.model";

/** A subset of `SalesTotals`. Missing counters are 0. */
export type TotalsDelta = {
  [Field in keyof SalesTotals]?: SalesTotals[Field] extends Record<string, infer Row>
    ? Record<string, Partial<Row>>
    : number;
};

function addNumbers(left: unknown, right: unknown): number | undefined {
  return typeof left === "number" && typeof right === "number" ? left + right : undefined;
}

/** Adds counters at every depth. For names, the last value wins. */
export function sumTotals(deltas: readonly TotalsDelta[]): SalesTotals {
  const sum: TotalsDelta = {};
  for (const delta of deltas) mergeWith(sum, cloneDeep(delta), addNumbers);
  return salesTotalsSchema.parse(sum);
}
