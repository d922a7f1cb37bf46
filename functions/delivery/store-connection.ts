import { createDocumentQuery } from "@/core/common/query";
import type { Transaction } from "@/core/common/transaction";
import {
  deliveryLinkCollection,
  deliverySecretCollection,
  type DeliveryLink,
  type PlatformId,
} from "@/core/delivery/models/delivery-link.model";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import type { FunctionServices } from "../services";
import { PlatformError, type DeliveryPlatform, type StoreCredentials } from "./delivery-platform";

/** One restaurant's link with everything that a call to its platform needs. */
export interface StoreConnection {
  restaurantId: string;
  currency: string;
  link: DeliveryLink;
  credentials: StoreCredentials;
}

export function getPlatform(
  { deliveryPlatforms }: FunctionServices,
  platformId: PlatformId,
): DeliveryPlatform {
  const platform = deliveryPlatforms[platformId];
  if (!platform) throw new PlatformError("notConfigured", `DELIVERY_${platformId}_URL is not set`);
  return platform;
}

/** Returns `null` if the link or its restaurant does not exist. */
export function readConnection(
  transaction: Transaction,
  restaurantId: string,
  platformId: PlatformId,
): StoreConnection | null {
  transaction.prefetch([
    createDocumentQuery(restaurantCollection, restaurantId),
    createDocumentQuery(deliveryLinkCollection, platformId),
    createDocumentQuery(deliverySecretCollection, platformId),
  ]);
  const restaurant = transaction.get(restaurantCollection, restaurantId);
  const link = transaction.get(deliveryLinkCollection, platformId);
  const secret = transaction.get(deliverySecretCollection, platformId);
  if (!restaurant || !link || !secret) return null;
  const credentials = { storeId: link.storeId, clientId: link.clientId, clientSecret: secret.clientSecret };
  return { restaurantId, currency: restaurant.currency, link, credentials };
}
