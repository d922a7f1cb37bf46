import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invoiceCollection } from "@/core/payments/models/bill.model";
import type { Refund } from "@/core/payments/models/refund.model";
import { useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { buildCreditNotePrintout } from "../lib/bill-printout";
import { PrintoutSheet } from "./printout-sheet";

export function CreditNoteSheet({ refund, onClose }: { refund: Refund; onClose: () => void }): ReactElement {
  const { t } = useTranslation("bill");
  const { document: invoice } = useLiveDocument(invoiceCollection, refund.tabId);
  const printout = invoice && buildCreditNotePrintout(invoice, refund);
  return <PrintoutSheet title={t("titles.creditNote")} printout={printout} onClose={onClose} />;
}
