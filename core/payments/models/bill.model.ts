import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { tabTypeSchema } from "@/core/orders/models/tab.model";

const billSchema = z.object({
  /** The tab's id. */
  id: z.string(),
  kind: z.enum(["plain", "taxInvoice", "billOfSupply"]),
  /** `null` until the server has closed the tab. */
  invoiceNumber: z.string().nullable(),
  issuedAt: timestampSchema,
  timezone: z.string(),
  currency: z.string(),
  seller: z.object({
    name: z.string(),
    legalName: z.string(),
    address: z.string(),
    gstin: z.string(),
    fssaiNumber: z.string(),
    footerNote: z.string(),
  }),
  tabType: tabTypeSchema,
  tabLabel: z.string(),
  waiterName: z.string(),
  lines: z.array(
    z.object({
      name: z.string(),
      modifierText: z.string(),
      qty: z.int(),
      unitPrice: z.int(),
      comped: z.boolean(),
    }),
  ),
  subtotal: z.int(),
  discount: z.int(),
  taxPct: z.number(),
  tax: z.int(),
  rounding: z.int(),
  total: z.int(),
});
export type Bill = z.infer<typeof billSchema>;

/** The bill of each closed tab, as it was when the tab got its invoice number. Immutable. */
export const invoiceCollection: Collection<Bill> = {
  name: "invoices",
  schema: billSchema,
  readPermission: "payments.take",
};
