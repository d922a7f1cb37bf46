import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { setLinkEnabledCommand } from "@/core/delivery/commands/set-link-enabled.command";
import type { DeliveryLink, PlatformId } from "@/core/delivery/models/delivery-link.model";
import { pollNowProcedure } from "@/core/delivery/procedures/delivery.procedures";
import { getLinkStatus, type LinkStatus } from "@/core/delivery/rules/link-status";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { Divider } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { StatusPill, type StatusPillProps } from "@/presentation/theme/components/status-pill";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import { tw } from "@/presentation/theme/lib/tw";
import { DeliveryCardHeader } from "./delivery-card-header";
import { StoreFormSheet } from "./store-form-sheet";

const STATUS_STYLES: Record<LinkStatus, Omit<StatusPillProps, "label">> = {
  notConnected: { icon: "unlink-outline", tone: "neutral" },
  paused: { icon: "pause-outline", tone: "neutral" },
  failing: { icon: "alert-circle-outline", tone: "danger" },
  stale: { icon: "time-outline", tone: "warning" },
  connected: { icon: "checkmark-circle-outline", tone: "success" },
};

function LinkDetail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={tw`flex-row gap-4 px-1`}>
      <AppText variant="secondary" color="muted">
        {label}
      </AppText>
      <AppText
        variant="secondary"
        weight="medium"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={tw`flex-1 text-right`}
      >
        {value}
      </AppText>
    </View>
  );
}

interface LinkControlsProps {
  link: DeliveryLink;
  status: LinkStatus;
  onEdit: () => void;
}

function LinkControls({ link, status, onEdit }: LinkControlsProps): ReactElement {
  const { t } = useTranslation("delivery");
  const { timezone } = useRestaurant();
  const isOnline = useIsOnline();
  const setLinkEnabled = useEnqueueCommand(setLinkEnabledCommand);
  const pollNow = useProcedure(pollNowProcedure);
  const { id: platform, name, lastPolledAt, lastError } = link;
  const polling = useAsyncAction(() => pollNow({ platform }).catch(showErrorToast));
  return (
    <>
      {link.enabled && lastError && <Notice tone="danger" message={t(`rejections.${lastError}`)} />}
      {isOnline && status === "stale" && <Notice tone="warning" message={t("platform.stale", { name })} />}
      <View style={tw`gap-1.5`}>
        <LinkDetail label={t("form.storeId")} value={link.storeId} />
        <LinkDetail
          label={t("platform.lastPoll")}
          value={lastPolledAt === null ? t("platform.neverPolled") : formatDateTime(lastPolledAt, timezone)}
        />
      </View>
      <Divider />
      <SwitchRow
        label={t("platform.enabled")}
        hint={link.enabled ? undefined : t("platform.pausedHint", { name })}
        value={link.enabled}
        disabled={!isOnline}
        onChange={(enabled) => setLinkEnabled({ platform, enabled })}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="outline"
          icon="create-outline"
          label={t("platform.edit")}
          disabled={!isOnline}
          onPress={onEdit}
          style={tw`grow`}
        />
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t("platform.pollNow")}
          disabled={!isOnline || !link.enabled}
          isLoading={polling.isPending}
          onPress={() => polling.runAction()}
          style={tw`grow`}
        />
      </View>
    </>
  );
}

export function PlatformCard({
  platform,
  link,
}: {
  platform: PlatformId;
  link: DeliveryLink | undefined;
}): ReactElement {
  const { t } = useTranslation("delivery");
  const isOnline = useIsOnline();
  const status = useClockValue((now) => getLinkStatus(link, now));
  const [isEditing, setIsEditing] = useState(false);
  const openForm = (): void => setIsEditing(true);
  return (
    <Card testID={`platform-${platform}`}>
      <DeliveryCardHeader
        title={link?.name ?? t("platform.defaultName", { platform })}
        subtitle={t("platform.slot", { platform })}
      >
        <StatusPill {...STATUS_STYLES[status]} label={t(`linkStatus.${status}`)} />
      </DeliveryCardHeader>
      {link ? (
        <LinkControls link={link} status={status} onEdit={openForm} />
      ) : (
        <>
          <AppText color="muted">{t("platform.invitation")}</AppText>
          <Button icon="link-outline" label={t("platform.connect")} disabled={!isOnline} onPress={openForm} />
        </>
      )}
      {isEditing && <StoreFormSheet platform={platform} link={link} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
