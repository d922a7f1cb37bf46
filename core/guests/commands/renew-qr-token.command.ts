import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { qrTokenSchema, tableCollection } from "@/core/tables/models/table.model";
import { qrSettingsCollection } from "../models/qr-settings.model";
import { findGuestLink, getQrSettings } from "../rules/guest-link";

export const renewQrTokenCommand = defineCommand({
  type: "guests.renewQrToken",
  /** A `tableId` of `null` selects the general link. */
  schema: z.strictObject({ tableId: idSchema.nullable(), token: qrTokenSchema }),
  permission: "guestQr.manage",
  canQueueOffline: false,
  execute(transaction, { tableId, token }): void {
    if (findGuestLink(transaction, token)) throw new RejectionError("common.alreadyExists");
    if (tableId) transaction.update(tableCollection, tableId, { qrToken: token });
    else transaction.set(qrSettingsCollection, { ...getQrSettings(transaction), generalToken: token });
  },
});
