import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { idSchema } from "@/core/common/fields";
import { tabCollection } from "@/core/orders/models/tab.model";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { TabDetails } from "../components/tab-details";

function MissingTab(): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <Screen title={t("tab.title")}>
      <EmptyState icon="receipt-outline" title={t("tab.missingTitle")} message={t("tab.missingMessage")} />
    </Screen>
  );
}

/** Follows merge pointers to the surviving tab. */
function ResolvedTab({ tabId }: { tabId: string }): ReactElement {
  const { t } = useTranslation("payments");
  const { document: tab, status } = useLiveDocument(tabCollection, tabId);
  if (tab?.mergedIntoId) return <ResolvedTab tabId={tab.mergedIntoId} />;
  if (tab) return <TabDetails key={tab.id} tab={tab} />;
  if (status === "ready") return <MissingTab />;
  return (
    <Screen layout="list" title={t("tab.title")}>
      <QueryFallback status={status} />
    </Screen>
  );
}

export function TabScreen({ tabId }: { tabId: string }): ReactElement {
  return idSchema.safeParse(tabId).success ? <ResolvedTab tabId={tabId} /> : <MissingTab />;
}
