import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatDecimalAmount } from "@/core/common/money";
import type { Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import type { StaffMethod } from "@/core/payments/models/payment.model";
import { getAmountDue } from "@/core/payments/rules/split-parts";
import { useBillSettings } from "@/presentation/bill/hooks/use-bill-settings";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { useTakePayment } from "../hooks/use-take-payment";
import { createPaymentFormSchema } from "../lib/payment-form";
import { formatPartName } from "../lib/payment-text";
import { AmountChangedNotice } from "./amount-changed-notice";
import { CardFields } from "./card-fields";
import { CashChangeRow } from "./cash-change-row";
import { CashFields } from "./cash-fields";
import { GuardedSheet } from "@/presentation/shared/forms/guarded-sheet";
import { ManualUpiFields } from "./manual-upi-fields";
import { MethodPicker } from "./method-picker";
import { PaymentSubmitButton } from "./payment-submit-button";
import { ProviderUpiPanel } from "./provider-upi-panel";

interface PaymentSheetProps {
  tab: Tab;
  /** `null` pays towards the whole balance. A part of a split is paid in full. */
  splitIndex: number | null;
  onPaid: (changeAmount: number) => void;
  onClose: () => void;
}

export function PaymentSheet({ tab, splitIndex, onPaid, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  const { currency } = useRestaurant();
  const settings = useBillSettings();
  const takePayment = useTakePayment(({ amount, tender }) =>
    onPaid(tender.method === "cash" ? tender.tendered - amount : 0),
  );
  const currentAmountDue = getAmountDue(tab, useDocuments(getTabLinesQuery(tab.id)), splitIndex);
  // The guest is paying the amount on screen, so a change from another device applies only when accepted.
  const [amountDue, setAmountDue] = useState(currentAmountDue);
  const [method, setMethod] = useState<StaffMethod>("cash");
  const [isProviderBypassed, setIsProviderBypassed] = useState(false);

  const isPart = splitIndex !== null;
  const form = useZodForm(createPaymentFormSchema(method, currency, isPart ? amountDue : 1, amountDue), {
    amount: formatDecimalAmount(amountDue, currency),
    reference: "",
  });
  const hasReference = useWatch({ control: form.control, compute: ({ reference }) => reference !== "" });

  const selectMethod = (nextMethod: StaffMethod): void => {
    setMethod(nextMethod);
    form.setValue("amount", formatDecimalAmount(amountDue, currency));
    form.clearErrors();
  };
  const acceptCurrentAmount = (): void => {
    setAmountDue(currentAmountDue);
    form.setValue("amount", formatDecimalAmount(currentAmountDue, currency));
  };
  const submitPayment = form.handleSubmit(({ amount, tender }) =>
    takePayment({ tabId: tab.id, amount, tender, splitIndex }),
  );

  const usesProvider = method === "upi" && settings.upiMode === "provider" && !isProviderBypassed;
  return (
    <GuardedSheet
      title={isPart ? formatPartName(splitIndex) : formatTabTitle(tab.type, tab.label)}
      hasUnsavedChanges={hasReference}
      onClose={onClose}
      footer={
        !usesProvider && (
          <>
            {method === "cash" && <CashChangeRow form={form} amountDue={amountDue} />}
            <PaymentSubmitButton
              form={form}
              method={method}
              amountDue={amountDue}
              onPress={() => submitPayment()}
            />
          </>
        )
      }
    >
      <HeroAmount label={t("tab.toPay")} amount={amountDue} />
      {currentAmountDue !== amountDue && (
        <AmountChangedNotice amountDue={currentAmountDue} onAccept={acceptCurrentAmount} />
      )}
      <MethodPicker label={t("sheet.method")} value={method} onChange={selectMethod} />
      {method === "cash" && <CashFields form={form} amountDue={amountDue} />}
      {method === "card" && <CardFields form={form} canEditAmount={!isPart} />}
      {method === "upi" && !usesProvider && (
        <ManualUpiFields key={amountDue} form={form} amount={amountDue} />
      )}
      {usesProvider && (
        <ProviderUpiPanel
          key={amountDue}
          tabId={tab.id}
          amount={amountDue}
          splitIndex={splitIndex}
          hasAmountDue={currentAmountDue > 0}
          onPaid={() => onPaid(0)}
          onUseUpiId={settings.upiId ? () => setIsProviderBypassed(true) : undefined}
        />
      )}
    </GuardedSheet>
  );
}
