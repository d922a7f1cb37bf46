import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { acknowledgeCallCommand } from "@/core/guests/commands/acknowledge-call.command";
import type { GuestCall } from "@/core/guests/models/guest-call.model";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";
import { useElapsedTime } from "@/presentation/shared/hooks/use-elapsed-time";
import { CALL_ICONS } from "./guest-call-badge";

export function GuestCallRow({ call }: { call: GuestCall }): ReactElement {
  const { t } = useTranslation("guests");
  const acknowledgeCall = useEnqueueCommand(acknowledgeCallCommand);
  const waitingTime = useElapsedTime(call.createdAt);
  return (
    <View
      testID="guest-call"
      style={tw`flex-row flex-wrap items-center justify-end gap-2 rounded-3xl bg-danger-fill py-2.5 pl-4 pr-2.5`}
    >
      <View style={tw`shrink grow`}>
        <AppText weight="bold">{formatTableTitle(call.tableLabel)}</AppText>
        <AppText variant="secondary" weight="medium" color="danger">
          <Icon name={CALL_ICONS[call.kind]} size={14} color="danger" /> {t(`calls.kind.${call.kind}`)} ·{" "}
          {waitingTime}
        </AppText>
      </View>
      <Button
        variant="outline"
        label={t("calls.acknowledge")}
        onPress={() => acknowledgeCall({ id: call.id })}
      />
    </View>
  );
}
