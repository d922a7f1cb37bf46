import { z } from "zod";
import { SINGLETON_ID, type Collection } from "@/core/common/collection";

const hexColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/);

export const qrColorsSchema = z.strictObject({ foreground: hexColorSchema, background: hexColorSchema });
export type QrColors = z.infer<typeof qrColorsSchema>;

const qrSettingsSchema = z.object({
  id: z.string(),
  /** The token of the menu-only link. It is `null` until the Guest QR screen first opens. */
  generalToken: z.string().nullable().default(null),
  foreground: z.string().default("#1C1C1E"),
  background: z.string().default("#FFFFFF"),
  logoImageId: z.string().nullable().default(null),
});
export type QrSettings = z.infer<typeof qrSettingsSchema>;

export const DEFAULT_QR_SETTINGS = qrSettingsSchema.parse({ id: SINGLETON_ID });

/** Holds one document, `SINGLETON_ID`. */
export const qrSettingsCollection: Collection<QrSettings> = {
  name: "qrSettings",
  schema: qrSettingsSchema,
  readPermission: "guestQr.manage",
};
