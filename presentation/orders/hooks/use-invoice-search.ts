import { parseLocalDate } from "@/core/common/time";
import { expandInvoiceNumber } from "@/core/ledger/rules/expand-invoice-number";
import type { Tab } from "@/core/orders/models/tab.model";
import { getInvoicedTabsQuery } from "@/core/orders/queries/order.queries";
import { useBusinessDate } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveQueries } from "@/presentation/sync/hooks/use-live-queries";

/** If `searchText` is a bill number, finds its tabs however old they are. Any other text opens no listener. */
export function useInvoiceSearch(searchText: string): Tab[] {
  const invoiceNumbers = expandInvoiceNumber(searchText, parseLocalDate(useBusinessDate()));
  const [result] = useLiveQueries(invoiceNumbers.length > 0 ? [getInvoicedTabsQuery(invoiceNumbers)] : []);
  return result?.documents ?? [];
}
