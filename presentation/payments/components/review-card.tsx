import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import type { Payment } from "@/core/payments/models/payment.model";
import { getUnrefundedExcess, isPaymentHeld } from "@/core/payments/rules/payment-amounts";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { tw } from "@/presentation/theme/lib/tw";
import { METHOD_ICONS } from "../lib/payment-methods";
import { formatPaymentTitle } from "../lib/payment-text";

interface ReviewCardProps {
  payment: Payment;
  onApply: () => void;
  onRefund: () => void;
}

export function ReviewCard({ payment, onApply, onRefund }: ReviewCardProps): ReactElement {
  const { t } = useTranslation("payments");
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  const hasUnpaidTab = useLiveValue(openTabsQuery, ({ documents }) =>
    documents.some(({ balance }) => balance > 0),
  );
  const { tabId, tabLabel, takenByName, providerRef, reviewCause } = payment;
  return (
    <Card testID="review-card">
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={METHOD_ICONS[payment.method]} />
        <View style={tw`flex-1`}>
          <AppText weight="medium">
            {[formatTableTitle(tabLabel), formatPaymentTitle(payment)].filter(Boolean).join(" · ")}
          </AppText>
          <AppText variant="secondary" color="muted">
            {takenByName} · {formatDateTime(payment.paidAt ?? payment.createdAt, timezone)}
          </AppText>
        </View>
        {reviewCause !== "tabMissing" && (
          <IconButton
            icon="receipt-outline"
            label={t("review.viewTab")}
            onPress={() => router.push(`/tab/${tabId}`)}
          />
        )}
      </View>
      <View>
        <AppText variant="display">{formatMoney(getUnrefundedExcess(payment))}</AppText>
        <AppText variant="secondary" color="muted">
          {t(`review.causes.${reviewCause}`, { amount: formatMoney(payment.amount), name: takenByName })}
          {providerRef && `\n${t("details.reference", { reference: providerRef })}`}
        </AppText>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {isPaymentHeld(payment) && hasUnpaidTab && (
          <OnlineButton variant="outline" label={t("review.apply")} onPress={onApply} style={tw`grow`} />
        )}
        <OnlineButton label={t("commands.refundSale")} onPress={onRefund} style={tw`grow`} />
      </View>
    </Card>
  );
}
