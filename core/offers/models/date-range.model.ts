import { z } from "zod";
import { localDateSchema } from "@/core/common/fields";

/** Both dates are inclusive. */
export const dateRangeSchema = z.strictObject({ from: localDateSchema, to: localDateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

export function isDateRangeOrdered({ from, to }: DateRange): boolean {
  return from <= to;
}
