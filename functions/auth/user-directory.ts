import { randomBytes } from "node:crypto";
import type { DocumentReference } from "firebase-admin/firestore";
import { ACCOUNTS_COLLECTION_NAME, accountSchema, type Account } from "@/core/auth/models/account.model";
import { entitlementCollection } from "@/core/auth/models/entitlement.model";
import { computeSha256 } from "../security/hash";
import type { FunctionServices } from "../services";
import { updateDocument } from "../store/update-document";

export function getAccountReference(services: FunctionServices, userId: string): DocumentReference {
  return services.firestore.collection(ACCOUNTS_COLLECTION_NAME).doc(userId);
}

export function getEntitlementReference(services: FunctionServices, userId: string): DocumentReference {
  return services.firestore.collection(entitlementCollection.name).doc(userId);
}

export function getEmailIndexReference(services: FunctionServices, email: string): DocumentReference {
  return services.firestore.collection("emailIndex").doc(computeSha256(email));
}

/**
 * Returns the user id of a normalized `email`, creating the user if needed. The mapping is kept in
 * Firestore and not in Auth, so that registering the address with another Auth provider grants nothing.
 */
export async function getOrCreateUser(services: FunctionServices, email: string): Promise<string> {
  const { userId } = await updateDocument<{ userId: string }>(
    getEmailIndexReference(services, email),
    (current) => current ?? { userId: randomBytes(14).toString("hex") },
  );
  await updateDocument<Account>(
    getAccountReference(services, userId),
    (current) => current ?? accountSchema.parse({ email }),
  );
  try {
    await services.auth.createUser({ uid: userId });
  } catch (error) {
    if ((error as { code?: string }).code !== "auth/uid-already-exists") throw error;
  }
  return userId;
}
