import type { Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { invoiceCollection, type Bill } from "@/core/payments/models/bill.model";
import { buildBill } from "@/core/payments/rules/build-bill";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useLiveDocument, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { useBillSettings } from "./use-bill-settings";

/** Returns the issued invoice of `tab`, a bill with no number if the device has none, or `null` while loading. */
export function useBill(tab: Tab): Bill | null {
  const restaurant = useRestaurant();
  const settings = useBillSettings();
  const now = useNow();
  const isOnline = useIsOnline();
  const invoice = useLiveDocument(invoiceCollection, tab.id);
  const { documents: lines, status: linesStatus } = useLiveQuery(getTabLinesQuery(tab.id));
  if (invoice.document) return invoice.document;

  const isInvoiceLoading = tab.invoiceNumber !== null && invoice.status === "loading" && isOnline;
  const hasAllLines = linesStatus === "ready" || lines.length >= tab.lineCount;
  if (isInvoiceLoading || !hasAllLines) return null;
  return { ...buildBill({ restaurant, settings, tab, lines, now }), invoiceNumber: null };
}
