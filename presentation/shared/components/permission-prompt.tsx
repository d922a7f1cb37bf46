import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { useAsyncAction } from "../hooks/use-async-action";

/** Offers the system settings after a denied permission. Where they cannot be opened, it gives instructions. */
export function PermissionPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation("photo");
  const { runAction, error } = useAsyncAction(() => openSettings());
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={error ? `${message}\n${t("settingsInstructions")}` : message}
    >
      {!error && <Button variant="outline" label={t("openSettings")} onPress={() => runAction()} />}
    </Notice>
  );
}
