import { entitlementCollection, type Entitlement, type PaidPlan } from "@/core/auth/models/entitlement.model";
import { getActivePlanId } from "@/core/auth/rules/plan";
import { RejectionError } from "@/core/common/rejection";
import { verifyPurchaseProcedure } from "@/core/restaurant/procedures/billing.procedures";
import { syncAccount } from "../auth/sync-account";
import { getEntitlementReference } from "../auth/user-directory";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { updateDocument } from "../store/update-document";
import { claimPurchase } from "./purchase-claims";

/** A restore reports purchases in any order, and an older one must not shorten the plan. */
function selectLongerPlan(storedPlan: PaidPlan | null, newPlan: PaidPlan): PaidPlan {
  return storedPlan && (storedPlan.expiresAt ?? Infinity) > (newPlan.expiresAt ?? Infinity)
    ? storedPlan
    : newPlan;
}

const verifyPurchaseHandler = defineHandler(
  verifyPurchaseProcedure,
  async (services, purchase, { userId }) => {
    if (!services.purchaseVerifier) throw new RejectionError("restaurant.notOnSale");
    const verifiedPurchase = await services.purchaseVerifier.verifyPurchase(purchase);
    if (!verifiedPurchase || getActivePlanId(verifiedPurchase, services.clock.getTime()) === "free") {
      throw new RejectionError("restaurant.purchaseNotVerified");
    }
    const { purchaseId, ...newPlan } = verifiedPurchase;
    await claimPurchase(services, purchaseId, userId);
    await updateDocument<Entitlement>(getEntitlementReference(services, userId), (current) => {
      const entitlement = entitlementCollection.schema.parse(current ?? { id: userId });
      return { ...entitlement, paidPlan: selectLongerPlan(entitlement.paidPlan, newPlan) };
    });
    await syncAccount(services, userId);
    return null;
  },
);

export const billingHandlers: ProcedureHandler[] = [verifyPurchaseHandler];
