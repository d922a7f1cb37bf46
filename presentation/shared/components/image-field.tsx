import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImageInput } from "@/core/images/models/image.model";
import { getImageDataUri, pickImage, type ResizeOptions } from "@/helpers/adapters/images";
import { Button } from "@/presentation/theme/components/button";
import { Field, type FieldProps } from "@/presentation/theme/components/field";
import { tw } from "@/presentation/theme/lib/tw";
import { useAsyncAction } from "../hooks/use-async-action";
import { useImageUrl } from "../hooks/use-restaurant";
import { getErrorMessage } from "../lib/error-message";

interface ImageFieldProps extends FieldProps {
  value: ImageInput;
  /** The image that the value `"keep"` refers to. */
  storedImageId: string | null;
  resizeOptions: ResizeOptions;
  onChange: (value: ImageInput) => void;
  /** Extra buttons, such as one for the camera. */
  children?: ReactNode;
}

export function ImageField({
  value,
  storedImageId,
  resizeOptions,
  onChange,
  children,
  ...field
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const storedImageUrl = useImageUrl(storedImageId);
  const previewUri = value === "keep" ? storedImageUrl : value && getImageDataUri(value);
  const picker = useAsyncAction(async () => {
    const image = await pickImage(resizeOptions);
    if (image) onChange(image);
  });
  return (
    <Field {...field} error={picker.error ? getErrorMessage(picker.error) : field.error}>
      {previewUri && (
        <Image
          source={previewUri}
          accessibilityLabel={field.label}
          contentFit="contain"
          style={tw`h-44 rounded-3xl bg-surface`}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {children}
        <Button
          variant="secondary"
          icon="images-outline"
          label={t("image.choose")}
          isLoading={picker.isPending}
          onPress={() => picker.runAction()}
        />
        {previewUri && <Button variant="text" label={t("actions.remove")} onPress={() => onChange(null)} />}
      </View>
    </Field>
  );
}
