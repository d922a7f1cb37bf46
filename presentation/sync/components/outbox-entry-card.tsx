import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { findCommand } from "@/core/registry/registry";
import type { OutboxEntry } from "@/core/sync/outbox";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { getCommandLabel, getRejectionMessage } from "@/presentation/shared/lib/error-message";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useRestaurantClient } from "../context/restaurant-context";
import { useSession } from "../context/session-context";
import { PendingBadge } from "./pending-badge";

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const client = useRestaurantClient();
  const { outbox } = useSession();
  const { timezone } = useRestaurant();
  const dismissEntry = (): Promise<void> =>
    outbox.deleteEntries(({ sequence }) => sequence === entry.sequence);
  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText weight="medium" style={tw`flex-1`}>
          {getCommandLabel(entry.type)} · {formatClockTime(entry.issuedAt, timezone)}
        </AppText>
        {entry.outcome === null && <PendingBadge />}
      </View>
      {entry.outcome?.status === "rejected" && (
        <Notice tone="danger" message={getRejectionMessage(entry.outcome.rejection)}>
          {!findCommand(entry.type)?.recordsMoney && (
            <Button
              variant="outline"
              label={t("actions.dismiss")}
              onPress={() => dismissEntry().catch(showErrorToast)}
            />
          )}
          <Button label={t("actions.retry")} onPress={() => client.retryEntry(entry).catch(showErrorToast)} />
        </Notice>
      )}
    </Card>
  );
}
