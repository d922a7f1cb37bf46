import type { PaidPlan } from "@/core/auth/models/entitlement.model";
import type { Purchase } from "@/core/restaurant/models/billing";

export interface VerifiedPurchase extends PaidPlan {
  /** The store's id for the purchase. It stays the same across renewals and restores. */
  purchaseId: string;
}

export interface PurchaseVerifier {
  /** Resolves with `null` if the store does not confirm `purchase`, and rejects if the store is unreachable. */
  verifyPurchase(purchase: Purchase): Promise<VerifiedPurchase | null>;
}
