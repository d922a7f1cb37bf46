import type { z } from "zod";
import type { billSettingsInputSchema } from "@/core/payments/models/bill-settings.model";

type BillSettingsInput = z.input<typeof billSettingsInputSchema>;

/** The payload of `saveBillSettingsCommand` for a restaurant that is registered for GST. */
export function buildBillSettings(fields: Partial<BillSettingsInput> = {}): BillSettingsInput {
  return {
    legalName: "Sample Foods Pvt Ltd",
    address: "12 Sample Road, Mumbai 400050",
    gstin: "27AAAAA0000A1Z5",
    isComposition: false,
    fssaiNumber: "10000000000001",
    footerNote: "Thank you",
    upiMode: "provider",
    upiId: "sample@invalid",
    roundsTotals: false,
    ...fields,
  };
}
