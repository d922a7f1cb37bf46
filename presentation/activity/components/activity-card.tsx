import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Receipt } from "@/core/common/receipt";
import { paymentMethodSchema } from "@/core/payments/models/payment.model";
import { i18n } from "@/helpers/i18n";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { getCommandLabel } from "@/presentation/shared/lib/error-message";
import { formatDateTime, formatDuration } from "@/presentation/shared/lib/format-time";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import { findActivityCategory } from "../lib/activity-categories";

function formatSubjectPart(part: string): string {
  const method = paymentMethodSchema.safeParse(part).data;
  return method ? i18n.t(`payments:methods.${method}`) : formatTableTitle(part);
}

/** A subject is stored untranslated, so `4 → 7` is shown as `Table 4 → Table 7`. */
function formatSubject(subject: string): string {
  return subject
    .split(/( [·→] )/)
    .map(formatSubjectPart)
    .join("");
}

export function ActivityCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation("orders");
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  const { type, audit, actorName, issuedAt, committedAt, isLate } = receipt;
  const category = findActivityCategory(type);
  return (
    <Card accessible testID="activity-entry" style={tw`flex-row`}>
      <IconTile icon={category?.icon ?? "document-text-outline"} tone={category?.tone} />
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row flex-wrap gap-x-3`}>
          <AppText variant="heading" style={tw`shrink grow`}>
            {type === "pos.sendOrder" ? t("activity.hoursOverride") : getCommandLabel(type)}
          </AppText>
          {audit && audit.amount !== null && (
            <AppText variant="heading" weight="bold">
              {formatMoney(audit.amount)}
            </AppText>
          )}
        </View>
        {audit?.subject ? <AppText>{formatSubject(audit.subject)}</AppText> : null}
        {audit?.reason ? (
          <AppText variant="secondary">{t("lines.reason", { reason: audit.reason })}</AppText>
        ) : null}
        <AppText variant="secondary" color="muted">
          {actorName} · {formatDateTime(issuedAt, timezone)}
        </AppText>
        {isLate && (
          <StatusPill
            tone="warning"
            icon="cloud-offline-outline"
            label={t("activity.lateArrival", { duration: formatDuration(committedAt - issuedAt) })}
          />
        )}
      </View>
    </Card>
  );
}
