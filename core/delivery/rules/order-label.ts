import type { AuditDetails } from "@/core/common/command";
import type { Tab } from "@/core/orders/models/tab.model";
import { PLATFORM_IDS, type PlatformId } from "../models/delivery-link.model";
import type { DeliveryOrder } from "../models/delivery-order.model";
import { calculateOrderTotal } from "../models/platform-order.model";

export function getPlatformSource(platform: PlatformId): `delivery${PlatformId}` {
  return `delivery${platform}`;
}

/** The inverse of `getPlatformSource`. Returns `undefined` for an in-house source. */
export function findSourcePlatform(source: Tab["source"]): PlatformId | undefined {
  return PLATFORM_IDS.find((platform) => getPlatformSource(platform) === source);
}

/** The platform's name, followed by the order's short number if it is known. */
export function formatOrderLabel({ platformName, details }: DeliveryOrder): string {
  return details ? `${platformName} #${details.displayId}` : platformName;
}

export function getOrderAuditDetails(order: DeliveryOrder): AuditDetails {
  const amount = order.details && calculateOrderTotal(order.details);
  return { subject: formatOrderLabel(order), reason: null, amount };
}
