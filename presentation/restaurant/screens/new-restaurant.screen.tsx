import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getCurrentMembership } from "@/core/auth/models/account.model";
import { PRO_PLAN_ID } from "@/core/auth/models/entitlement.model";
import { canCreateRestaurant } from "@/core/auth/rules/plan";
import { createId } from "@/helpers/adapters/create-id";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import { PlanActions } from "@/presentation/plan/components/plan-actions";
import { PlanCard } from "@/presentation/plan/components/plan-card";
import { Screen } from "@/presentation/shared/components/screen";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useAccount } from "@/presentation/sync/context/session-context";
import { Notice } from "@/presentation/theme/components/notice";
import { CreateRestaurantForm } from "../components/create-restaurant-form";
import { useLeaveOnRestaurantChange } from "../hooks/use-leave-on-restaurant-change";

export function NewRestaurantScreen(): ReactElement {
  const { t } = useTranslation("restaurant");
  const account = useAccount();
  const now = useNow();
  const [restaurantId] = useState(createId);
  useLeaveOnRestaurantChange();
  if (!account) return <LoadingScreen status="loading" />;

  // The new restaurant is listed in the account shortly before it becomes the current one.
  const ownedRestaurantIds = account.memberships
    .filter((membership) => membership.role === "owner" && membership.restaurantId !== restaurantId)
    .map((membership) => membership.restaurantId);
  if (!canCreateRestaurant({ ...account, ownedRestaurantIds }, now)) {
    return (
      <Screen title={t("switcher.add")} footer={<PlanActions />}>
        <Notice tone="info" message={t("rejections.planLimit")} />
        <PlanCard planId={PRO_PLAN_ID} />
      </Screen>
    );
  }
  return (
    <Screen title={t("switcher.add")}>
      <CreateRestaurantForm
        restaurantId={restaurantId}
        defaultOwnerName={getCurrentMembership(account)?.staffName}
      />
    </Screen>
  );
}
