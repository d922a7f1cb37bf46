import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { tw } from "@/presentation/theme/lib/tw";
import { useImageUrl } from "../hooks/use-restaurant";

interface StoredImageViewProps extends Pick<ImageProps, "style" | "contentFit"> {
  imageId: string;
  label: string;
}

export function StoredImageView({ imageId, label, style, ...props }: StoredImageViewProps): ReactElement {
  return (
    <Image
      source={useImageUrl(imageId)}
      recyclingKey={imageId}
      accessibilityLabel={label}
      style={[tw`bg-surface`, style]}
      {...props}
    />
  );
}
