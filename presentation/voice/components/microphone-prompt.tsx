import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PermissionPrompt } from "@/presentation/shared/components/permission-prompt";
import { IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";

/** Can be dismissed, so that staff who do not want voice keep the space for the menu. */
export function MicrophonePrompt(): ReactElement | null {
  const { t } = useTranslation("voice");
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={tw`flex-row items-start gap-1 px-4 pt-2`}>
      <View style={tw`flex-1`}>
        <PermissionPrompt message={t("failures.denied")} />
      </View>
      <IconButton
        icon="close"
        variant="text"
        label={t("dismissPrompt")}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}
