import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { navigateBack } from "@/presentation/shared/lib/navigate-back";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useCanEditTab } from "../hooks/use-can-edit-tab";

interface TabFooterProps {
  tab: Tab;
  /** The change from the cash that was just taken on this screen. */
  changeAmount: number;
  onOpenBill: () => void;
  onOpenSplit: () => void;
  onOpenPayment: () => void;
}

function ChangeBanner({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  return (
    <View
      accessible
      role="status"
      testID="change-due"
      style={tw`flex-row flex-wrap items-center justify-between gap-x-4 rounded-3xl bg-success-fill px-5 py-3`}
    >
      <AppText weight="medium" color="success">
        {t("cash.giveChange")}
      </AppText>
      <AppText variant="display" color="success">
        {formatMoney(amount)}
      </AppText>
    </View>
  );
}

interface MainButtonProps extends Pick<TabFooterProps, "tab" | "onOpenPayment"> {
  canEdit: boolean;
}

function MainButton({ tab, canEdit, onOpenPayment }: MainButtonProps): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const endTab = useEnqueueCommand(endTabCommand);
  const getAction = (): { label: string; onPress: () => void } => {
    const doneAction = { label: t("common:actions.done"), onPress: navigateBack };
    if (tab.state !== "open") return doneAction;
    if (tab.balance > 0) return { label: t(tab.split ? "tab.payAll" : "tab.pay"), onPress: onOpenPayment };
    return canEdit ? { label: t("tab.close"), onPress: () => endTab({ tabId: tab.id }) } : doneAction;
  };
  return <Button size="large" style={tw`grow`} {...getAction()} />;
}

export function TabFooter({
  tab,
  changeAmount,
  onOpenBill,
  onOpenSplit,
  onOpenPayment,
}: TabFooterProps): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const canEdit = useCanEditTab(tab);
  const isOpen = tab.state === "open";
  const hasBill = tab.lineCount > 0 && tab.state !== "voided" && tab.type !== "delivery";
  return (
    <View style={tw`gap-3`}>
      {changeAmount > 0 && <ChangeBanner amount={changeAmount} />}
      {isOpen && tab.balance < 0 && (
        <Notice tone="warning" message={t("tab.overpaid", { amount: formatMoney(-tab.balance) })} />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {hasBill && (
          <Button
            size="large"
            variant="secondary"
            label={t("tab.bill")}
            onPress={onOpenBill}
            style={tw`min-w-20`}
          />
        )}
        {canEdit && hasBill && isOpen && tab.balance > 0 && (
          <Button
            size="large"
            variant="secondary"
            label={t("tab.split")}
            onPress={onOpenSplit}
            style={tw`min-w-20`}
          />
        )}
        <MainButton tab={tab} canEdit={canEdit} onOpenPayment={onOpenPayment} />
      </View>
    </View>
  );
}
