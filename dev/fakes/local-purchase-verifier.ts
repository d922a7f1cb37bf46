import type { PurchaseVerifier } from "@/functions/billing/purchase-verifier";
import { LOCAL_PURCHASE_TOKEN_PREFIX } from "../local-purchase-token";

export function createLocalPurchaseVerifier(): PurchaseVerifier {
  return {
    verifyPurchase: async ({ planId, purchaseToken }) =>
      purchaseToken.startsWith(LOCAL_PURCHASE_TOKEN_PREFIX)
        ? { purchaseId: purchaseToken, planId, expiresAt: null }
        : null,
  };
}
