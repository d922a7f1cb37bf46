import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Transaction } from "@/core/common/transaction";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { OutboxEntry } from "@/core/sync/outbox";
import { RestoreDraftButton } from "@/presentation/pos/components/restore-draft-button";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { getCommandLabel, getRejectionMessage } from "@/presentation/shared/lib/error-message";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { Notice } from "@/presentation/theme/components/notice";
import { blockRepeatedTap } from "@/presentation/theme/components/tap-shield";
import { tw } from "@/presentation/theme/lib/tw";
import { useRestaurantClient } from "../context/restaurant-context";
import { useSession } from "../context/session-context";
import { describeEntry } from "../lib/describe-entry";
import { getDismissalMode } from "../lib/dismissal-mode";
import { PendingBadge } from "./pending-badge";

function DismissButton({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const { t } = useTranslation(["sync", "common"]);
  const { outbox } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const mode = getDismissalMode(entry);
  const label = t("common:actions.dismiss");
  const dismissEntry = (): Promise<void> => {
    blockRepeatedTap();
    return outbox.deleteEntries(({ sequence }) => sequence === entry.sequence);
  };

  if (mode === "forbidden") return null;
  if (mode === "immediate") {
    return <Button variant="text" label={label} onPress={() => dismissEntry().catch(showErrorToast)} />;
  }
  return (
    <>
      <Button variant="text" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t(`queue.${mode}.title`)}
          message={t(`queue.${mode}.message`)}
          confirmLabel={label}
          onConfirm={dismissEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RejectionActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const client = useRestaurantClient();
  const isEditableSend = entry.type === sendOrderCommand.type && entry.restaurantId === client.restaurantId;
  const retryEntry = (): void => {
    blockRepeatedTap();
    client.retryEntry(entry).catch(showErrorToast);
  };
  return (
    <>
      <DismissButton entry={entry} />
      {isEditableSend && <RestoreDraftButton entry={entry} />}
      <Button label={t("actions.retry")} onPress={retryEntry} />
    </>
  );
}

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  const { liveQueries } = useRestaurantClient();
  const { tabTitle, amount, details } = describeEntry(entry, new Transaction(liveQueries));
  return (
    <Card testID="outbox-entry">
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <AppText variant="heading">{getCommandLabel(entry.type)}</AppText>
          <AppText variant="secondary" color="muted">
            {[tabTitle, formatClockTime(entry.issuedAt, timezone)].filter(Boolean).join(" · ")}
          </AppText>
        </View>
        {entry.outcome === null && <PendingBadge />}
      </View>
      {amount !== null && <AppText variant="title">{formatMoney(amount)}</AppText>}
      {details !== "" && <AppText>{details}</AppText>}
      {entry.outcome?.status === "rejected" && (
        <Notice tone="danger" message={getRejectionMessage(entry.outcome.rejection)}>
          <RejectionActions entry={entry} />
        </Notice>
      )}
    </Card>
  );
}
