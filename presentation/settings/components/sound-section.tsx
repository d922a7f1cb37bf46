import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ALERT_SOUNDS, type AlertSound } from "@/core/kitchen/models/alert-sound";
import { playAlertSound } from "@/presentation/alerts/lib/play-alert-sound";
import { useServices } from "@/presentation/sync/context/app-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { Section } from "@/presentation/theme/components/section";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import { useSaveSetting } from "../hooks/use-save-setting";
import { useDeviceSettings } from "../store/device-settings.store";

function SoundOption({ sound }: { sound: AlertSound }): ReactElement {
  const { t } = useTranslation("settings");
  const saveSetting = useSaveSetting();
  const isSelected = useDeviceSettings((settings) => settings.sound === sound);
  const selectSound = (): void => {
    saveSetting("sound", sound);
    playAlertSound(sound);
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`sound.names.${sound}`)}
      onPress={selectSound}
      style={[tw`min-h-14 flex-row items-center gap-3 px-4 py-2`, isSelected && tw`bg-surface`]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "default" : "muted"}
      />
      <View style={tw`flex-1`}>
        <AppText weight="medium">{t(`sound.names.${sound}`)}</AppText>
        <AppText variant="secondary" color="muted">
          {t(`sound.descriptions.${sound}`)}
        </AppText>
      </View>
      <Icon name={sound === "silent" ? "volume-mute-outline" : "play-outline"} color="muted" />
    </Touchable>
  );
}

export function SoundSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { createPushService } = useServices();
  return (
    <Section title={t("sound.title")}>
      <AppText variant="secondary" color="muted" style={tw`px-1`}>
        {t("sound.hint")}
      </AppText>
      <View role="radiogroup" aria-label={t("sound.title")}>
        <ListGroup>
          {ALERT_SOUNDS.map((sound) => (
            <SoundOption key={sound} sound={sound} />
          ))}
        </ListGroup>
      </View>
      {!createPushService && <Notice tone="neutral" message={t("sound.noPushService")} />}
    </Section>
  );
}
