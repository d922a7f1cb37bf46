import type { PurchaseVerifier } from "@/functions/billing/purchase-verifier";

export function createLocalPurchaseVerifier(): PurchaseVerifier {
  return { name: "PurchaseVerifier" };
}
