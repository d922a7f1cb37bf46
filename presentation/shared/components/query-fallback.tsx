import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LiveResult } from "@/core/sync/live-queries";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Skeleton, type SkeletonProps } from "@/presentation/theme/components/skeleton";

/** The placeholder for a query whose `status` is not `ready`. The listener retries by itself. */
export function QueryFallback({
  status,
  ...skeleton
}: SkeletonProps & Pick<LiveResult, "status">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("states.offlineTitle")}
        message={t("states.offlineMessage")}
      />
    );
  }
  if (status === "failed") {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t("states.failedTitle")}
        message={t("states.failedMessage")}
      />
    );
  }
  return <Skeleton {...skeleton} />;
}
