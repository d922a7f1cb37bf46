import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getTabPaymentsQuery } from "@/core/payments/queries/payment.queries";
import { calculateSplitParts } from "@/core/payments/rules/split-parts";
import type { TabSheetProps } from "@/presentation/orders/lib/tab-sheet-props";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { useBill } from "../hooks/use-bill";
import { buildBillPrintout } from "../lib/bill-printout";
import { PrintoutSheet } from "./printout-sheet";

export function BillSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("bill");
  const bill = useBill(tab);
  const payments = useDocuments(getTabPaymentsQuery(tab.id));
  const parts = calculateSplitParts(tab, useDocuments(getTabLinesQuery(tab.id)));
  const printout = bill && buildBillPrintout(bill, { tab, payments, parts });
  return <PrintoutSheet title={t("titles.plain")} printout={printout} onClose={onClose} />;
}
