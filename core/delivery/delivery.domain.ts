import type { Domain } from "@/core/common/domain";
import { acceptDeliveryOrderCommand } from "./commands/accept-delivery-order.command";
import { declineDeliveryOrderCommand } from "./commands/decline-delivery-order.command";
import { dismissDeliveryOrderCommand } from "./commands/dismiss-delivery-order.command";
import { linkItemCommand } from "./commands/link-item.command";
import { setLinkEnabledCommand } from "./commands/set-link-enabled.command";
import { unlinkItemCommand } from "./commands/unlink-item.command";
import { deliveryLinkCollection, deliverySecretCollection } from "./models/delivery-link.model";
import { deliveryOrderCollection } from "./models/delivery-order.model";

export const deliveryDomain: Domain = {
  collections: [deliveryLinkCollection, deliverySecretCollection, deliveryOrderCollection],
  commands: [
    acceptDeliveryOrderCommand,
    declineDeliveryOrderCommand,
    dismissDeliveryOrderCommand,
    setLinkEnabledCommand,
    linkItemCommand,
    unlinkItemCommand,
  ],
};
