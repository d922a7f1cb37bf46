import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { Card } from "@/presentation/theme/components/card";
import { Divider } from "@/presentation/theme/components/list-row";
import { ValueRow } from "@/presentation/theme/components/value-row";

export function TabTotals({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const isOpen = tab.state === "open";
  const showsBalance = isOpen ? tab.paid > 0 : tab.balance > 0;
  return (
    <Card>
      <ValueRow testID="tab-subtotal" label={t("totals.subtotal")} value={formatMoney(tab.subtotal)} />
      {tab.discountRule && tab.discount > 0 && (
        <ValueRow
          testID="tab-discount"
          label={`${t("totals.discount")} · ${tab.discountRule.reason}`}
          value={formatMoney(-tab.discount)}
        />
      )}
      {tab.taxPct > 0 && (
        <ValueRow
          testID="tab-tax"
          label={t("totals.tax", { rate: tab.taxPct })}
          value={formatMoney(tab.tax)}
        />
      )}
      {tab.rounding !== 0 && (
        <ValueRow testID="tab-rounding" label={t("totals.rounding")} value={formatMoney(tab.rounding)} />
      )}
      <Divider />
      <ValueRow isEmphasized testID="tab-total" label={t("totals.total")} value={formatMoney(tab.total)} />
      {showsBalance && (
        <>
          <ValueRow testID="tab-paid" label={t("totals.paid")} value={formatMoney(tab.paid)} />
          <ValueRow
            testID="tab-balance"
            label={t(isOpen ? "totals.balance" : "totals.writtenOff")}
            value={formatMoney(tab.balance)}
          />
        </>
      )}
    </Card>
  );
}
