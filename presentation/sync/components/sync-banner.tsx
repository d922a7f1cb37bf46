import { router, usePathname } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { Tone } from "@/constants/theme";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon, type IconName } from "@/presentation/theme/components/icon";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import { useSession } from "../context/session-context";
import { useIsOnline } from "../hooks/use-is-online";
import { countQueuedEntries } from "../lib/unsent-entries";

const DELAY_THRESHOLD_MS = 8000;

const QUEUE_PATH = "/queue";

/** Opens the Queue screen. On that screen it is not a button. */
function BannerRow({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }): ReactElement {
  const isQueueOpen = usePathname() === QUEUE_PATH;
  const style = tw`mx-4 mb-2 min-h-11 flex-row items-center gap-2 rounded-2xl bg-${tone}-fill px-4 py-2`;
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <AppText variant="secondary" weight="bold" color={tone} style={tw`flex-1`}>
        {label}
      </AppText>
    </>
  );
  if (isQueueOpen)
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable aria-live="polite" onPress={() => router.navigate(QUEUE_PATH)} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}

export const SyncBanner = memo(function SyncBanner(): ReactElement {
  const { t } = useTranslation("sync");
  const isOnline = useIsOnline();
  const { store } = useSession().outbox;
  const queuedCount = useStore(store, ({ entries }) => (isOnline ? 0 : countQueuedEntries(entries)));
  const rejectedCount = useStore(
    store,
    ({ entries }) => entries.filter(({ outcome }) => outcome?.status === "rejected").length,
  );
  const delayedCount = useClockValue((now) =>
    isOnline
      ? countQueuedEntries(
          store.getState().entries.filter(({ issuedAt }) => now - issuedAt > DELAY_THRESHOLD_MS),
        )
      : 0,
  );
  return (
    <>
      {delayedCount > 0 && (
        <BannerRow
          tone="warning"
          icon="cloud-upload-outline"
          label={t("banner.delayed", { count: delayedCount })}
        />
      )}
      {!isOnline && (
        <BannerRow
          tone="warning"
          icon="cloud-offline-outline"
          label={t("banner.offline", { count: queuedCount })}
        />
      )}
      {rejectedCount > 0 && (
        <BannerRow
          tone="danger"
          icon="alert-circle-outline"
          label={t("banner.rejected", { count: rejectedCount })}
        />
      )}
    </>
  );
});
