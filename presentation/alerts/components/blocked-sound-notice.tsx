import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { playAlertSound, usePlayback } from "../lib/play-alert-sound";

export function BlockedSoundNotice(): ReactElement | null {
  const { t } = useTranslation("kitchen");
  const isBlocked = usePlayback((playback) => playback.isBlocked);
  const isSilent = useDeviceSettings(({ sound }) => sound === "silent");
  if (!isBlocked || isSilent) return null;
  return (
    <View style={tw`px-4 pb-2`}>
      <Notice tone="warning" icon="volume-mute-outline" message={t("alerts.soundBlocked")}>
        <Button label={t("alerts.enableSound")} onPress={() => playAlertSound()} />
      </Notice>
    </View>
  );
}
