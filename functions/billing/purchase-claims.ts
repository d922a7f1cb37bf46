import type { DocumentReference } from "firebase-admin/firestore";
import { RejectionError } from "@/core/common/rejection";
import { computeSha256 } from "../security/hash";
import type { FunctionServices } from "../services";
import { updateDocument } from "../store/update-document";

const PURCHASE_CLAIMS_COLLECTION_NAME = "purchaseClaims";

/** Binds a purchase to the first user who presents it, and rejects for any other. */
export async function claimPurchase(
  { firestore }: FunctionServices,
  purchaseId: string,
  userId: string,
): Promise<void> {
  const reference = firestore.collection(PURCHASE_CLAIMS_COLLECTION_NAME).doc(computeSha256(purchaseId));
  const claim = await updateDocument<{ userId: string }>(reference, (current) => current ?? { userId });
  if (claim.userId !== userId) throw new RejectionError("restaurant.purchaseClaimed");
}

export async function listPurchaseClaims(
  { firestore }: FunctionServices,
  userId: string,
): Promise<DocumentReference[]> {
  const { docs } = await firestore
    .collection(PURCHASE_CLAIMS_COLLECTION_NAME)
    .where("userId", "==", userId)
    .get();
  return docs.map(({ ref }) => ref);
}
