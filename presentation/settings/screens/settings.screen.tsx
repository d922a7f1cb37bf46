import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Language } from "@/helpers/i18n";
import { AccountSection } from "@/presentation/restaurant/components/account-section";
import { Screen } from "@/presentation/shared/components/screen";
import type { Option } from "@/presentation/theme/components/field";
import { Section } from "@/presentation/theme/components/section";
import { Segments } from "@/presentation/theme/components/segments";
import { PrinterSection } from "../components/printer-section";
import { SoundSection } from "../components/sound-section";
import { useSaveSetting } from "../hooks/use-save-setting";
import { useDeviceSettings } from "../store/device-settings.store";

/** Not translated: each language is named in itself, so that its readers can always find it. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const saveSetting = useSaveSetting();
  const language = useDeviceSettings((settings) => settings.language);
  return (
    <Screen title={t("common:navigation.settings")} subtitle={t("subtitle")}>
      <Section title={t("language")}>
        <Segments
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => saveSetting("language", value)}
        />
      </Section>
      <SoundSection />
      <PrinterSection />
      <AccountSection />
    </Screen>
  );
}
