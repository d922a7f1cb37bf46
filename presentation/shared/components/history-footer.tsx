import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HistoryResult } from "@/presentation/sync/hooks/use-history-query";
import { OnlineButton } from "./online-button";
import { QueryFallback } from "./query-fallback";

/** Ends a paged list with its loading state or the button that loads the next page. */
export function HistoryFooter({ history }: { history: HistoryResult }): ReactElement | null {
  const { t } = useTranslation("orders");
  if (history.status !== "ready") return <QueryFallback status={history.status} rowCount={3} />;
  if (!history.loadNextPage) return null;
  return <OnlineButton variant="secondary" label={t("history.loadOlder")} onPress={history.loadNextPage} />;
}
