import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "sonner-native";
import type { PushAlert, PushAlertHandler, PushService } from "@/core/kitchen/models/push-service";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useServices, useSyncClient } from "@/presentation/sync/context/app-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { tw } from "@/presentation/theme/lib/tw";
import { useDeviceRegistration } from "../hooks/use-device-registration";
import { claimEvent } from "../lib/claim-event";

/** One id for every alert, so that the newest replaces the last instead of covering more of the screen. */
const TOAST_ID = "order-alert";
const TOAST_DURATION_MS = 4000;

function OrderToast({ alert, onPress }: { alert: PushAlert; onPress: () => void }): ReactElement {
  const { t } = useTranslation("kitchen");
  const title = t("alerts.newOrder", { title: formatTabTitle(alert.tabType, alert.tabLabel) });
  return (
    <Card
      onPress={onPress}
      style={tw`w-11/12 max-w-120 flex-row items-center self-center border-primary py-3`}
    >
      <IconTile icon="notifications-outline" />
      <View style={tw`flex-1`}>
        <AppText weight="medium" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="muted" numberOfLines={1}>
          {alert.summary}
        </AppText>
      </View>
    </Card>
  );
}

function PushSubscription({ pushService }: { pushService: PushService }): null {
  const canOpenTabs = usePermission("orders.take");
  const isOnKitchenDisplay = usePathname() === "/kitchen";
  useDeviceRegistration(pushService);

  const openOrder = ({ tabId }: PushAlert): void => {
    toast.dismiss(TOAST_ID);
    if (canOpenTabs) router.push(`/tab/${tabId}`);
    else router.dismissTo("/kitchen");
  };
  const handleAlert = useEffectEvent<PushAlertHandler>((alert, trigger) => {
    if (trigger === "opened") {
      openOrder(alert);
      return { shouldPlaySound: false };
    }
    // The Kitchen Display announces the tickets of its selected stations itself.
    if (isOnKitchenDisplay || !claimEvent(alert.eventId)) return { shouldPlaySound: false };
    toast.custom(<OrderToast alert={alert} onPress={() => openOrder(alert)} />, {
      id: TOAST_ID,
      duration: TOAST_DURATION_MS,
    });
    return { shouldPlaySound: true };
  });
  useEffect(() => pushService.onAlert((alert, trigger) => handleAlert(alert, trigger)), [pushService]);
  return null;
}

/** Connects the entry point's `PushService`, if it passed one. */
export function PushAlerts(): ReactElement | null {
  const { createPushService } = useServices();
  const syncClient = useSyncClient();
  const pushService = useMemo(() => createPushService?.(syncClient), [createPushService, syncClient]);
  return pushService ? <PushSubscription pushService={pushService} /> : null;
}
