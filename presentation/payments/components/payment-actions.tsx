import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Payment } from "@/core/payments/models/payment.model";
import { getRefundableAmount } from "@/core/payments/rules/payment-amounts";
import { canCorrectMethod } from "@/core/payments/rules/payment-method";
import { Chip } from "@/presentation/theme/components/chip";
import { tw } from "@/presentation/theme/lib/tw";
import { CorrectMethodSheet } from "./correct-method-sheet";
import { SaleRefundSheet } from "./sale-refund-sheet";

/** A manager's actions on one payment. */
export function PaymentActions({ tab, payment }: { tab: Tab; payment: Payment }): ReactElement {
  const { t } = useTranslation("payments");
  const [sheet, setSheet] = useState<"refund" | "correction" | null>(null);
  const closeSheet = (): void => setSheet(null);
  const actions = [
    {
      label: t("review.open"),
      isAvailable: payment.needsReview,
      onPress: () => router.navigate("/payment-review"),
    },
    {
      label: t("commands.refundSale"),
      isAvailable: tab.invoiceNumber !== null && getRefundableAmount(payment) > 0,
      onPress: () => setSheet("refund"),
    },
    {
      label: t("correction.open"),
      isAvailable: canCorrectMethod(payment),
      onPress: () => setSheet("correction"),
    },
  ].filter(({ isAvailable }) => isAvailable);
  return (
    <>
      {actions.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {actions.map(({ label, onPress }) => (
            <Chip key={label} label={label} onPress={onPress} />
          ))}
        </View>
      )}
      {sheet === "refund" && <SaleRefundSheet payment={payment} onClose={closeSheet} />}
      {sheet === "correction" && <CorrectMethodSheet payment={payment} onClose={closeSheet} />}
    </>
  );
}
