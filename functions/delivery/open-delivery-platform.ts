import type { DeliveryPlatform } from "./delivery-platform";

export function createOpenDeliveryPlatform(_baseUrl: string): DeliveryPlatform {
  return { name: "DeliveryPlatform" };
}
