import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LiveResult } from "@/core/sync/live-queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { EmptyState } from "@/presentation/theme/components/empty-state";

export function NoShiftState({ status }: Pick<LiveResult, "status">): ReactElement {
  const { t } = useTranslation("shifts");
  if (status !== "ready") return <QueryFallback status={status} />;
  return (
    <EmptyState icon="cash-outline" title={t("current.emptyTitle")} message={t("current.emptyMessage")} />
  );
}
