import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PRO_PLAN_ID } from "@/core/auth/models/entitlement.model";
import { getActivePlanId } from "@/core/auth/rules/plan";
import { RejectionError } from "@/core/common/rejection";
import type { Billing, Purchase } from "@/core/restaurant/models/billing";
import { verifyPurchaseProcedure } from "@/core/restaurant/procedures/billing.procedures";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { showSuccessToast } from "@/presentation/shared/lib/toast";
import { useServices } from "@/presentation/sync/context/app-context";
import { useAccount } from "@/presentation/sync/context/session-context";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Notice } from "@/presentation/theme/components/notice";

function StoreActions({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation("restaurant");
  const isPro = getActivePlanId(useAccount()?.paidPlan ?? null, useNow()) === PRO_PLAN_ID;
  const verifyPurchase = useProcedure(verifyPurchaseProcedure);
  const [error, setError] = useState<unknown>(null);

  // Reports a renewal, or a purchase whose verification was interrupted.
  useEffect(() => {
    billing
      .getEntitlements()
      .then((purchases) => Promise.all(purchases.map(verifyPurchase)))
      .catch(logBackgroundError);
  }, [billing, verifyPurchase]);

  const activatePlan = async (getPurchases: () => Promise<Purchase[]>): Promise<void> => {
    setError(null);
    try {
      const purchases = await getPurchases();
      await Promise.all(purchases.map(verifyPurchase));
      if (purchases.length > 0) showSuccessToast(t("plan.activated"));
    } catch (activationError) {
      setError(activationError);
    }
  };
  const upgrade = useAsyncAction(() =>
    activatePlan(async () => {
      const purchase = await billing.purchase(PRO_PLAN_ID);
      return purchase ? [purchase] : [];
    }),
  );
  const restore = useAsyncAction(() =>
    activatePlan(async () => {
      const purchases = await billing.restore();
      if (purchases.length === 0) throw new RejectionError("restaurant.nothingToRestore");
      return purchases;
    }),
  );
  return (
    <>
      <ErrorNotice error={error} />
      {!isPro && (
        <OnlineButton
          size="large"
          label={t("plan.upgrade")}
          isLoading={upgrade.isPending}
          onPress={() => upgrade.runAction()}
        />
      )}
      <OnlineButton
        variant={isPro ? "outline" : "text"}
        label={t("plan.restore")}
        isLoading={restore.isPending}
        onPress={() => restore.runAction()}
      />
    </>
  );
}

/** Upgrade and Restore, or a notice when the entry point passed no `Billing`. */
export function PlanActions(): ReactElement {
  const { t } = useTranslation("restaurant");
  const { billing } = useServices();
  return billing ? (
    <StoreActions billing={billing} />
  ) : (
    <Notice tone="neutral" message={t("rejections.notOnSale")} />
  );
}
