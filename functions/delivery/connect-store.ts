import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import {
  deliveryLinkCollection,
  deliverySecretCollection,
  type PlatformId,
} from "@/core/delivery/models/delivery-link.model";
import type { StoreDetails } from "@/core/delivery/procedures/delivery.procedures";
import { computeSha256 } from "../security/hash";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import { runTransaction } from "../store/run-transaction";
import { updateDocument } from "../store/update-document";
import { PlatformError, type StoreCredentials } from "./delivery-platform";
import { getPlatform } from "./store-connection";

export const STORE_CLAIMS_COLLECTION_NAME = "deliveryStoreClaims";

interface StoreClaim {
  restaurantId: string;
  platform: PlatformId;
}

function getClaimId(platform: PlatformId, storeId: string): string {
  return computeSha256(`${platform}:${storeId.toLowerCase()}`);
}

async function claimStore(
  { firestore }: FunctionServices,
  claim: StoreClaim,
  storeId: string,
): Promise<void> {
  const reference = firestore
    .collection(STORE_CLAIMS_COLLECTION_NAME)
    .doc(getClaimId(claim.platform, storeId));
  const storedClaim = await updateDocument<StoreClaim>(reference, (current) => current ?? claim);
  if (storedClaim.restaurantId !== claim.restaurantId) throw new RejectionError("delivery.storeTaken");
}

/** Deletes the restaurant's claims on `platform`, except the one that its link uses. */
async function releaseUnusedClaims(
  services: FunctionServices,
  { restaurantId, platform }: StoreClaim,
): Promise<void> {
  const { docs: claims } = await services.firestore
    .collection(STORE_CLAIMS_COLLECTION_NAME)
    .where("restaurantId", "==", restaurantId)
    .where("platform", "==", platform)
    .get();
  const [link] = await readQuery(
    services,
    restaurantId,
    createDocumentQuery(deliveryLinkCollection, platform),
  );
  const usedClaimId = link && getClaimId(platform, link.storeId);
  await Promise.all(claims.filter(({ id }) => id !== usedClaimId).map(({ ref }) => ref.delete()));
}

/** Listing events without acknowledging them changes nothing on the platform. */
async function verifyCredentials(
  services: FunctionServices,
  platform: PlatformId,
  credentials: StoreCredentials,
): Promise<void> {
  try {
    await getPlatform(services, platform).listEvents(credentials);
  } catch (error) {
    throw error instanceof PlatformError ? new RejectionError(`delivery.${error.kind}`) : error;
  }
}

export async function connectStore(
  services: FunctionServices,
  restaurantId: string,
  platform: PlatformId,
  { clientSecret: newSecret, ...details }: StoreDetails,
): Promise<void> {
  const [storedSecret] = await readQuery(
    services,
    restaurantId,
    createDocumentQuery(deliverySecretCollection, platform),
  );
  const clientSecret = newSecret || storedSecret?.clientSecret;
  if (!clientSecret) throw new RejectionError("delivery.invalidCredentials");
  await verifyCredentials(services, platform, { ...details, clientSecret });
  await claimStore(services, { restaurantId, platform }, details.storeId);
  await runTransaction(services, restaurantId, (transaction) => {
    const link = deliveryLinkCollection.schema.parse({
      ...transaction.get(deliveryLinkCollection, platform),
      ...details,
      id: platform,
      lastError: null,
      pollBlockedUntil: 0,
    });
    transaction.set(deliveryLinkCollection, link);
    transaction.set(deliverySecretCollection, { id: platform, clientSecret });
  });
  await releaseUnusedClaims(services, { restaurantId, platform });
}

export async function disconnectStore(
  services: FunctionServices,
  restaurantId: string,
  platform: PlatformId,
): Promise<void> {
  await runTransaction(services, restaurantId, (transaction) => {
    transaction.delete(deliveryLinkCollection, platform);
    transaction.delete(deliverySecretCollection, platform);
  });
  await releaseUnusedClaims(services, { restaurantId, platform });
}
