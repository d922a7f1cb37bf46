import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { clearReviewFlagsCommand } from "@/core/adjustments/commands/clear-review-flags.command";
import type { Tab } from "@/core/orders/models/tab.model";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";

export function ReviewNotice({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("orders");
  const canAdjust = usePermission("orders.adjust");
  const clearReviewFlags = useEnqueueCommand(clearReviewFlagsCommand);
  const hasLateLines = tab.needsReview && tab.type !== "delivery";
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      message={t(hasLateLines ? "review.lateLines" : "review.flaggedLines")}
    >
      {canAdjust && (
        <Button
          variant="outline"
          label={t("review.clear")}
          onPress={() => clearReviewFlags({ tabId: tab.id })}
        />
      )}
    </Notice>
  );
}
