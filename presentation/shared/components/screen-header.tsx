import { router } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { navigateBack } from "../lib/navigate-back";

/** The header does not scroll, so larger text would leave little height for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a Settings button. Any other screen has a Back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
}

const BackButton = memo(function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="arrow-back" label={t("actions.back")} onPress={navigateBack} />;
});

const SettingsButton = memo(function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings-outline"
      label={t("navigation.settings")}
      onPress={() => router.push("/settings")}
    />
  );
});

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  isTab,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={tw`min-h-16 flex-row items-center gap-2 px-4 py-2`}>
      {!isTab && <BackButton />}
      <View style={tw`flex-1 pl-1`}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerActions}
      {isTab && <SettingsButton />}
    </View>
  );
});
