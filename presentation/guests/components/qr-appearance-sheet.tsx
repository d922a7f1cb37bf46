import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  qrAppearanceSchema,
  saveQrAppearanceCommand,
} from "@/core/guests/commands/save-qr-appearance.command";
import { qrColorsSchema } from "@/core/guests/models/qr-settings.model";
import { areColorsScannable } from "@/core/guests/rules/qr-colors";
import { getImageDataUri, type ResizeOptions } from "@/helpers/adapters/images";
import { ImageField } from "@/presentation/shared/components/image-field";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useServices } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { tw } from "@/presentation/theme/lib/tw";
import type { QrDesign } from "../lib/qr-design";
import { ColorField } from "./color-field";
import { QrCodeView } from "./qr-code-view";

const PREVIEW_SIZE = 160;
const LOGO_RESIZE_OPTIONS: ResizeOptions = { maxSize: 192, contentType: "image/png" };

const SWATCHES = {
  foreground: [
    ["black", "#1C1C1E"],
    ["navy", "#1E3A8A"],
    ["green", "#14532D"],
    ["maroon", "#7F1D1D"],
    ["purple", "#581C87"],
  ],
  background: [
    ["white", "#FFFFFF"],
    ["cream", "#FFF4DC"],
    ["mint", "#E3F7EA"],
    ["sky", "#E3EEFF"],
    ["rose", "#FDE7EA"],
  ],
} as const;

const formSchema = qrAppearanceSchema.refine(areColorsScannable, { path: ["contrast"] });

interface QrAppearanceSheetProps {
  design: QrDesign;
  logoImageId: string | null;
  onClose: () => void;
}

export function QrAppearanceSheet({ design, logoImageId, onClose }: QrAppearanceSheetProps): ReactElement {
  const { t } = useTranslation("guests");
  const client = useRestaurantClient();
  const { functionsUrl } = useServices();
  const form = useZodForm(formSchema, {
    foreground: design.foreground,
    background: design.background,
    logo: "keep",
  });
  const [foreground, background, logo] = useWatch({
    control: form.control,
    name: ["foreground", "background", "logo"],
  });
  const previewColors = qrColorsSchema.safeParse({ foreground, background }).data ?? design;
  const logoUri = logo === "keep" ? design.logoUri : logo && getImageDataUri(logo);
  // The error depends on both colours, so it is derived here and shown before submission.
  const contrastError = areColorsScannable(previewColors) ? undefined : t("rejections.unscannableColors");

  const renderColorField = (name: keyof typeof SWATCHES, fallbackError?: string): ReactElement => (
    <FormField form={form} name={name}>
      {(binding) => (
        <ColorField
          {...binding}
          label={t(`appearance.${name}`)}
          error={binding.error ? t("appearance.invalidColor") : fallbackError}
          swatches={SWATCHES[name].map(([colorName, value]) => ({
            value,
            label: t(`appearance.colors.${colorName}`),
          }))}
        />
      )}
    </FormField>
  );
  return (
    <FormSheet
      form={form}
      title={t("appearance.title")}
      onSubmit={(appearance) => client.executeCommand(saveQrAppearanceCommand, appearance)}
      onClose={onClose}
    >
      <View style={tw`self-center overflow-hidden rounded-2xl border border-outline`}>
        <QrCodeView
          url={functionsUrl}
          design={{ ...previewColors, logoUri: logoUri ?? undefined }}
          size={PREVIEW_SIZE}
        />
      </View>
      {renderColorField("foreground")}
      {renderColorField("background", contrastError)}
      <FormField form={form} name="logo">
        {(binding) => (
          <ImageField
            {...binding}
            label={t("appearance.logo")}
            hint={t("appearance.logoHint")}
            storedImageId={logoImageId}
            resizeOptions={LOGO_RESIZE_OPTIONS}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
