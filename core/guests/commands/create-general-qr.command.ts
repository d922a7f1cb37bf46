import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { qrTokenSchema } from "@/core/tables/models/table.model";
import { qrSettingsCollection } from "../models/qr-settings.model";
import { getQrSettings } from "../rules/guest-link";

/** Keeps an existing token, so a device with a stale cache cannot invalidate a printed code. */
export const createGeneralQrCommand = defineCommand({
  type: "guests.createGeneralQr",
  schema: z.strictObject({ token: qrTokenSchema }),
  permission: "guestQr.manage",
  canQueueOffline: false,
  execute(transaction, { token }): void {
    const settings = getQrSettings(transaction);
    transaction.set(qrSettingsCollection, { ...settings, generalToken: settings.generalToken ?? token });
  },
});
