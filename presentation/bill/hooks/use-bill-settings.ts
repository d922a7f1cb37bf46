import { DEFAULT_BILL_SETTINGS, type BillSettings } from "@/core/payments/models/bill-settings.model";
import { billSettingsQuery } from "@/core/payments/queries/payment.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";

export function useBillSettings(): BillSettings {
  return useDocuments(billSettingsQuery)[0] ?? DEFAULT_BILL_SETTINGS;
}
