import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StoredImage } from "@/core/images/models/image.model";
import { pickImage } from "@/helpers/adapters/images";
import { DISH_PHOTO_OPTIONS } from "@/presentation/menu/lib/dish-form";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { PermissionPrompt } from "@/presentation/shared/components/permission-prompt";
import { Screen } from "@/presentation/shared/components/screen";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { useCameraPermission } from "../hooks/use-camera-permission";
import { CameraCapture } from "./camera-capture";

export function PhotoCaptureStep({ onCapture }: { onCapture: (image: StoredImage) => void }): ReactElement {
  const { t } = useTranslation(["photo", "common"]);
  const { status } = useCameraPermission({ requestsOnMount: true });
  const isGranted = status === "granted";
  const picker = useAsyncAction(async () => {
    const image = await pickImage(DISH_PHOTO_OPTIONS);
    if (image) onCapture(image);
  });
  const footer = (
    <>
      <ErrorNotice error={picker.error} />
      <Button
        size="large"
        variant={isGranted ? "secondary" : "primary"}
        icon="images-outline"
        label={t("common:image.choose")}
        isLoading={picker.isPending}
        onPress={() => picker.runAction()}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <AppText color="muted" style={tw`px-1`}>
        {t("intro")}
      </AppText>
      {isGranted && <CameraCapture resizeOptions={DISH_PHOTO_OPTIONS} onCapture={onCapture} />}
      {status !== null && !isGranted && <PermissionPrompt message={t("cameraDenied")} />}
    </Screen>
  );
}
