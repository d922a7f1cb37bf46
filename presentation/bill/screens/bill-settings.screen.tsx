import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { billSettingsQuery } from "@/core/payments/queries/payment.queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { BillSettingsForm } from "../components/bill-settings-form";

export function BillSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useLiveQuery(billSettingsQuery);
  if (status === "ready") return <BillSettingsForm />;
  return (
    <Screen layout="list" title={t("hub.rows.billSettings.title")}>
      <QueryFallback status={status} />
    </Screen>
  );
}
