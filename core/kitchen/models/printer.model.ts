import { z } from "zod";
import { nameSchema } from "@/core/common/fields";

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export const printerSchema = z.object({
  /** The printer's URL on iOS. `null` where the system's print dialog selects the printer. */
  printerId: z.string().nullable(),
  name: nameSchema,
  paperWidthMm: z.literal(PAPER_WIDTHS_MM),
});
export type PairedPrinter = z.infer<typeof printerSchema>;
export type PrintTarget = Omit<PairedPrinter, "name">;

export const DEFAULT_PRINT_TARGET: PrintTarget = { printerId: null, paperWidthMm: 80 };
