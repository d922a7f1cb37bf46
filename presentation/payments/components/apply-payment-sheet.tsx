import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getNaturalSortKey } from "@/core/common/text";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import { applyExcessCommand } from "@/core/payments/commands/apply-excess.command";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { SelectField } from "@/presentation/theme/components/select-field";
import type { PaymentActionProps } from "../lib/payment-action-props";
import { formatPaymentTitle } from "../lib/payment-text";

export function ApplyPaymentSheet({ payment, onClose }: PaymentActionProps): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const client = useRestaurantClient();
  const unpaidTabs = useDocuments(openTabsQuery).filter(({ balance }) => balance > 0);
  const options = sortBy(unpaidTabs, [({ label }) => getNaturalSortKey(label)]).map((tab) => ({
    value: tab.id,
    label: `${formatTabTitle(tab.type, tab.label)} · ${formatMoney(tab.balance)}`,
  }));
  const form = useZodForm(applyExcessCommand.schema, {
    paymentId: payment.id,
    tabId: unpaidTabs.some(({ id }) => id === payment.tabId) ? payment.tabId : "",
  });
  return (
    <FormSheet
      form={form}
      title={t("commands.applyExcess")}
      submitLabel={t("review.applySubmit")}
      onSubmit={(values) => client.executeCommand(applyExcessCommand, values)}
      onClose={onClose}
    >
      <HeroAmount label={formatPaymentTitle(payment)} amount={payment.amount} />
      <FormField form={form} name="tabId">
        {(binding) => (
          <SelectField {...binding} label={t("tab.title")} hint={t("review.applyHint")} options={options} />
        )}
      </FormField>
    </FormSheet>
  );
}
