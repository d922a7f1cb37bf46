import { z } from "zod";
import { SINGLETON_ID, type Collection } from "@/core/common/collection";
import { noteSchema, optionalNameSchema } from "@/core/common/fields";

/** In `manual` mode, the app shows a QR for `upiId` and staff confirm each payment. */
export const upiModeSchema = z.enum(["provider", "manual"]);

/** An empty string means that a field is not set. */
export const billSettingsInputSchema = z
  .strictObject({
    legalName: optionalNameSchema,
    address: noteSchema,
    gstin: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^(\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z])?$/),
    isComposition: z.boolean(),
    fssaiNumber: z
      .string()
      .trim()
      .regex(/^(\d{14})?$/),
    footerNote: noteSchema,
    upiMode: upiModeSchema,
    upiId: z
      .string()
      .trim()
      .regex(/^([\w.-]{2,64}@[A-Za-z][A-Za-z0-9.]{1,34})?$/),
    roundsTotals: z.boolean(),
  })
  .superRefine(({ gstin, address, isComposition, upiMode, upiId }, context) => {
    const requireField = (name: string): void =>
      context.addIssue({ code: "custom", path: [name], input: "" });
    if (gstin && !address) requireField("address");
    if (isComposition && !gstin) requireField("gstin");
    if (upiMode === "manual" && !upiId) requireField("upiId");
  });

const billSettingsSchema = z.object({
  id: z.string(),
  legalName: z.string().default(""),
  address: z.string().default(""),
  gstin: z.string().default(""),
  /** A restaurant under the GST composition scheme issues a bill of supply and collects no tax. */
  isComposition: z.boolean().default(false),
  fssaiNumber: z.string().default(""),
  footerNote: z.string().default(""),
  upiMode: upiModeSchema.default("provider"),
  upiId: z.string().default(""),
});
export type BillSettings = z.infer<typeof billSettingsSchema>;

export const DEFAULT_BILL_SETTINGS = billSettingsSchema.parse({ id: SINGLETON_ID });

/** Holds one document, under `SINGLETON_ID`. */
export const billSettingsCollection: Collection<BillSettings> = {
  name: "billSettings",
  schema: billSettingsSchema,
  readPermission: "payments.take",
};
