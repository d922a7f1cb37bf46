import type { Domain } from "@/core/common/domain";
import { acceptGuestOrderCommand } from "./commands/accept-guest-order.command";
import { acknowledgeCallCommand } from "./commands/acknowledge-call.command";
import { createGeneralQrCommand } from "./commands/create-general-qr.command";
import { declineGuestOrderCommand } from "./commands/decline-guest-order.command";
import { renewQrTokenCommand } from "./commands/renew-qr-token.command";
import { saveQrAppearanceCommand } from "./commands/save-qr-appearance.command";
import { guestCallCollection } from "./models/guest-call.model";
import { guestOrderCollection } from "./models/guest-order.model";
import { qrSettingsCollection } from "./models/qr-settings.model";

export const guestsDomain: Domain = {
  collections: [guestCallCollection, guestOrderCollection, qrSettingsCollection],
  commands: [
    acknowledgeCallCommand,
    acceptGuestOrderCommand,
    declineGuestOrderCommand,
    createGeneralQrCommand,
    renewQrTokenCommand,
    saveQrAppearanceCommand,
  ],
};
