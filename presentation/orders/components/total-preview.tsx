import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { calculateTabTotals } from "@/core/orders/rules/tab-totals";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { Notice } from "@/presentation/theme/components/notice";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { tw } from "@/presentation/theme/lib/tw";

/** Shows the total of `adjustedTab` before the adjustment is saved, and warns if money must be returned. */
export function TotalPreview({ adjustedTab }: { adjustedTab: Tab }): ReactElement {
  const { t } = useTranslation("orders");
  const formatMoney = useFormatMoney();
  const { total, balance } = calculateTabTotals(adjustedTab);
  return (
    <>
      <View style={tw`px-1`}>
        <ValueRow isEmphasized label={t("adjustment.newTotal")} value={formatMoney(total)} />
      </View>
      {balance < 0 && (
        <Notice tone="warning" message={t("adjustment.overpaid", { amount: formatMoney(-balance) })} />
      )}
    </>
  );
}
