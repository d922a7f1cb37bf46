import { PLATFORM_IDS, type PlatformId } from "@/core/delivery/models/delivery-link.model";
import type { StoreDetails } from "@/core/delivery/procedures/delivery.procedures";
import { connectStore } from "@/functions/delivery/connect-store";
import type { FunctionServices } from "@/functions/services";
import { FAKE_CLIENT_SECRET } from "../fakes/fake-delivery-store";
import { DEMO_RESTAURANT_ID } from "./demo-logins";

/** The standard requires a merchant id of at least 36 characters. */
export const DEMO_STORE_ID = "saffron-courtyard-bandra-west-400050";

export function buildStoreDetails(platform: PlatformId, storeId: string): StoreDetails {
  return { name: `Delivery ${platform}`, storeId, clientId: storeId, clientSecret: FAKE_CLIENT_SECRET };
}

export async function seedDemoDeliveryLinks(services: FunctionServices): Promise<void> {
  for (const platform of PLATFORM_IDS) {
    await connectStore(services, DEMO_RESTAURANT_ID, platform, buildStoreDetails(platform, DEMO_STORE_ID));
  }
}
