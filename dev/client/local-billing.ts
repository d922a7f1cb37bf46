import type { Billing, Purchase } from "@/core/restaurant/models/billing";
import { createId } from "@/helpers/adapters/create-id";
import { LOCAL_PURCHASE_TOKEN_PREFIX } from "../local-purchase-token";

/** A store that charges nothing and keeps its purchases in memory until the app reloads. */
export function createLocalBilling(): Billing {
  const purchasesByPlanId = new Map<string, Purchase>();
  const listPurchases = async (): Promise<Purchase[]> => [...purchasesByPlanId.values()];
  return {
    getEntitlements: listPurchases,
    restore: listPurchases,
    purchase: async (planId) => {
      const purchase = { planId, purchaseToken: LOCAL_PURCHASE_TOKEN_PREFIX + createId() };
      purchasesByPlanId.set(planId, purchase);
      return purchase;
    },
  };
}
