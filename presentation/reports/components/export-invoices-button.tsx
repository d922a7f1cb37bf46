import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DateRange } from "@/core/common/date-range";
import { readInvoiceRegister } from "@/core/ledger/rules/invoice-register";
import { shareFile } from "@/helpers/adapters/share/share-file";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useServices } from "@/presentation/sync/context/app-context";
import { fetchDocuments } from "../lib/fetch-documents";
import { formatInvoiceCsv } from "../lib/invoice-csv";

export function ExportInvoicesButton({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation("reports");
  const { backend } = useServices();
  const restaurant = useRestaurant();
  const [progress, setProgress] = useState(0);
  const { runAction, isPending, error } = useAsyncAction(async () => {
    const entries = await readInvoiceRegister(
      (query) => fetchDocuments(backend, restaurant.id, query),
      range,
      setProgress,
    );
    await shareFile({
      name: `invoices-${range.from}-to-${range.to}.csv`,
      mimeType: "text/csv",
      content: formatInvoiceCsv(entries, restaurant),
      encoding: "utf8",
    });
  });
  return (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        variant="outline"
        icon="download-outline"
        label={isPending ? t("export.progress", { percent: Math.round(progress * 100) }) : t("export.action")}
        isLoading={isPending}
        onPress={() => runAction()}
      />
    </>
  );
}
