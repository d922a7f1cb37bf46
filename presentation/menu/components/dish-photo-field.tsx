import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImageInput, StoredImage } from "@/core/images/models/image.model";
import { CameraCapture } from "@/presentation/photo/components/camera-capture";
import { useCameraPermission } from "@/presentation/photo/hooks/use-camera-permission";
import { ImageField } from "@/presentation/shared/components/image-field";
import { PermissionPrompt } from "@/presentation/shared/components/permission-prompt";
import { Button } from "@/presentation/theme/components/button";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { DISH_PHOTO_OPTIONS } from "../lib/dish-form";

interface DishPhotoFieldProps {
  value: ImageInput;
  storedImageId: string | null;
  onChange: (value: ImageInput) => void;
}

export function DishPhotoField(props: DishPhotoFieldProps): ReactElement {
  const { t } = useTranslation(["photo", "menu"]);
  const { status, requestPermission } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const openCamera = async (): Promise<void> => setIsCameraOpen(await requestPermission());
  const acceptPhoto = (image: StoredImage): void => {
    props.onChange(image);
    setIsCameraOpen(false);
  };
  return (
    <>
      <ImageField {...props} label={t("menu:dish.photo")} resizeOptions={DISH_PHOTO_OPTIONS}>
        {status !== "denied" && (
          <Button variant="secondary" icon="camera-outline" label={t("useCamera")} onPress={openCamera} />
        )}
      </ImageField>
      {status === "denied" && <PermissionPrompt message={t("cameraDenied")} />}
      {isCameraOpen && (
        <Sheet title={t("useCamera")} onClose={() => setIsCameraOpen(false)}>
          <CameraCapture resizeOptions={DISH_PHOTO_OPTIONS} onCapture={acceptPhoto} />
        </Sheet>
      )}
    </>
  );
}
