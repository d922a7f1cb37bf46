import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PRO_PLAN_ID } from "@/core/auth/models/entitlement.model";
import { Screen } from "@/presentation/shared/components/screen";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { useAccount } from "@/presentation/sync/context/session-context";
import { Notice } from "@/presentation/theme/components/notice";
import { PlanActions } from "../components/plan-actions";
import { PlanCard } from "../components/plan-card";

export function PlanScreen(): ReactElement {
  const { t } = useTranslation("restaurant");
  const { timezone } = useRestaurant();
  const account = useAccount();
  const expiresAt = account?.paidPlan?.expiresAt;
  return (
    <Screen title={t("plan.title")} subtitle={account?.email} footer={<PlanActions />}>
      <PlanCard planId="free" />
      <PlanCard planId={PRO_PLAN_ID} />
      {expiresAt ? (
        <Notice tone="neutral" message={t("plan.paidUntil", { date: formatDateTime(expiresAt, timezone) })} />
      ) : null}
    </Screen>
  );
}
