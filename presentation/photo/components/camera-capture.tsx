import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RejectionError } from "@/core/common/rejection";
import type { StoredImage } from "@/core/images/models/image.model";
import { resizeImage, type ResizeOptions } from "@/helpers/adapters/images";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";

export const PHOTO_FRAME_STYLE = tw`aspect-square w-full max-w-100 self-center overflow-hidden rounded-3xl bg-surface`;

interface CameraCaptureProps {
  resizeOptions: ResizeOptions;
  onCapture: (image: StoredImage) => void;
}

/** A viewfinder and its shutter button. The camera permission must be granted. */
export function CameraCapture({ resizeOptions, onCapture }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation("photo");
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { runAction, isPending, error } = useAsyncAction(async () => {
    const picture = await cameraRef.current?.takePictureAsync().catch(() => null);
    if (!picture) throw new RejectionError("photo.cameraUnavailable");
    onCapture(await resizeImage(picture.uri, resizeOptions));
  });

  if (hasFailed) return <Notice tone="danger" message={t("rejections.cameraUnavailable")} />;
  return (
    <View style={tw`grow justify-between gap-4`}>
      <View style={PHOTO_FRAME_STYLE}>
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setHasFailed(true)}
          style={tw`flex-1`}
        />
      </View>
      <ErrorNotice error={error} />
      <Button
        size="large"
        icon="camera"
        label={t("takePhoto")}
        disabled={!isReady}
        isLoading={isPending}
        onPress={() => runAction()}
      />
    </View>
  );
}
