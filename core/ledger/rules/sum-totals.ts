import { salesTotalsSchema, type SalesTotals } from "../models/sales-totals.model";

/** A subset of `SalesTotals`. Missing counters are 0. */
export type TotalsDelta = {
  [Field in keyof SalesTotals]?: SalesTotals[Field] extends Record<string, infer Row>
    ? Record<string, Partial<Row>>
    : number;
};

interface Counters {
  [key: string]: Counters | number | string | undefined;
}

/** Keys are ids from devices, so the accumulator has no prototype for one such as `toString` to resolve to. */
function createCounters(): Counters {
  return Object.create(null);
}

/** Mutates and returns `sum`. It shares no object with `delta`. */
function addCounters(sum: Counters, delta: Counters): Counters {
  for (const [key, value] of Object.entries(delta)) {
    const current = sum[key];
    if (typeof value === "object") {
      sum[key] = addCounters(typeof current === "object" ? current : createCounters(), value);
    } else if (typeof value === "number") {
      sum[key] = (typeof current === "number" ? current : 0) + value;
    } else {
      sum[key] = value ?? current;
    }
  }
  return sum;
}

/** Adds counters at every depth, in time linear in the size of `deltas`. For names, the last value wins. */
export function sumTotals(deltas: readonly TotalsDelta[]): SalesTotals {
  return salesTotalsSchema.parse(deltas.reduce<Counters>(addCounters, createCounters()));
}
