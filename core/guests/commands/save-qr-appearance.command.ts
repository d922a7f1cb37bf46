import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { imageInputSchema } from "@/core/images/models/image.model";
import { replaceImage } from "@/core/images/rules/replace-image";
import { qrColorsSchema, qrSettingsCollection } from "../models/qr-settings.model";
import { getQrSettings } from "../rules/guest-link";
import { areColorsScannable } from "../rules/qr-colors";

export const qrAppearanceSchema = qrColorsSchema.extend({ logo: imageInputSchema });

export const saveQrAppearanceCommand = defineCommand({
  type: "guests.saveQrAppearance",
  schema: qrAppearanceSchema,
  permission: "guestQr.manage",
  canQueueOffline: false,
  execute(transaction, { logo, ...colors }): void {
    if (!areColorsScannable(colors)) throw new RejectionError("guests.unscannableColors");
    const settings = getQrSettings(transaction);
    const logoImageId = replaceImage(transaction, settings.logoImageId, logo);
    transaction.set(qrSettingsCollection, { ...settings, ...colors, logoImageId });
  },
});
