import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { navigateBack } from "@/presentation/shared/lib/navigate-back";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";

export function TabFooter({ tab, onPay }: { tab: Tab; onPay: () => void }): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const endTab = useEnqueueCommand(endTabCommand);
  if (tab.state !== "open")
    return <Button size="large" label={t("common:actions.done")} onPress={navigateBack} />;
  if (tab.balance > 0) return <Button size="large" label={t("tab.pay")} onPress={onPay} />;
  return <Button size="large" label={t("tab.close")} onPress={() => endTab({ tabId: tab.id })} />;
}
