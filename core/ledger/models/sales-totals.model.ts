import { z } from "zod";
import type { Collection } from "@/core/common/collection";

const counterSchema = z.int().default(0);

function createBreakdownSchema<Row>(
  rowSchema: z.ZodType<Row>,
): z.ZodDefault<z.ZodRecord<z.ZodString, z.ZodType<Row>>> {
  return z.record(z.string(), rowSchema).default({});
}

export const salesTotalsSchema = z.object({
  /** Closed tabs including tax, less refunds, write-offs and pass-through lines. */
  revenue: counterSchema,
  orders: counterSchema,
  covers: counterSchema,
  tax: counterSchema,
  discounts: counterSchema,
  voids: counterSchema,
  comps: counterSchema,
  refunds: counterSchema,
  writeOffs: counterSchema,
  /** Cash returned for sales and for excess payments. `byMethod.cash` is already net of it. */
  cashRefunds: counterSchema,
  /** Money received less money returned, by payment method. It includes excess payments. */
  byMethod: createBreakdownSchema(z.int()),
  /** Revenue by local hour, 0 to 23. */
  byHour: createBreakdownSchema(z.int()),
  /** Revenue by business date. */
  byDate: createBreakdownSchema(z.int()),
  byChannel: createBreakdownSchema(z.object({ orders: counterSchema, revenue: counterSchema })),
  byItem: createBreakdownSchema(z.object({ name: z.string(), qty: counterSchema, amount: counterSchema })),
  byStaff: createBreakdownSchema(
    z.object({ name: z.string(), orders: counterSchema, sales: counterSchema, voids: counterSchema }),
  ),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

export const EMPTY_TOTALS: SalesTotals = salesTotalsSchema.parse({});

const periodTotalsSchema = z.object({ id: z.string(), totals: salesTotalsSchema });
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

/** Keyed by business date, `YYYY-MM-DD`. */
export const dayTotalsCollection: Collection<PeriodTotals> = {
  name: "dayTotals",
  schema: periodTotalsSchema,
  readPermission: "reports.view",
};

/** Keyed by `YYYY-MM`. */
export const monthTotalsCollection: Collection<PeriodTotals> = {
  ...dayTotalsCollection,
  name: "monthTotals",
};
