import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { COLORS } from "@/constants/theme";
import type { StoredImage } from "@/core/images/models/image.model";
import { getImageDataUri } from "@/helpers/adapters/images";
import { Screen } from "@/presentation/shared/components/screen";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { PHOTO_FRAME_STYLE } from "./camera-capture";

export function SuggestionPendingStep({
  image,
  onSkip,
}: {
  image: StoredImage;
  onSkip: () => void;
}): ReactElement {
  const { t } = useTranslation(["photo", "menu"]);
  return (
    <Screen
      title={t("title")}
      footer={<Button size="large" variant="secondary" label={t("skip")} onPress={onSkip} />}
    >
      <Image
        source={getImageDataUri(image)}
        accessibilityLabel={t("menu:dish.photo")}
        style={PHOTO_FRAME_STYLE}
      />
      <View role="status" style={tw`flex-row items-center justify-center gap-3`}>
        <ActivityIndicator color={COLORS.primary} aria-hidden />
        <AppText variant="heading" style={tw`shrink`}>
          {t("suggesting")}
        </AppText>
      </View>
    </Screen>
  );
}
