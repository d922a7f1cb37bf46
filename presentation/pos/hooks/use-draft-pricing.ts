import { useMemo } from "react";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import { hoursQuery, priceRulesQuery } from "@/core/offers/queries/offer.queries";
import { isOpenAt } from "@/core/offers/rules/opening-hours";
import { getActiveRules } from "@/core/offers/rules/pricing";
import type { DraftPricing } from "@/core/orders/rules/draft";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useGetLocalTime, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";

export function useDraftPricing(): DraftPricing {
  const items = useDocuments(menuItemsQuery);
  const rules = useDocuments(priceRulesQuery);
  const { timezone } = useRestaurant();
  return useMemo(
    () => ({ itemsById: new Map(items.map((item) => [item.id, item])), rules, timezone }),
    [items, rules, timezone],
  );
}

/** The result changes identity only when a rule is edited or its time window starts or ends. */
export function useActiveRules(): PriceRule[] {
  const rules = useDocuments(priceRulesQuery);
  const getLocalTime = useGetLocalTime();
  const activeIds = useClockValue((now) =>
    getActiveRules(rules, getLocalTime(now))
      .map(({ id }) => id)
      .join(" "),
  );
  return useMemo(() => rules.filter(({ id }) => activeIds.split(" ").includes(id)), [rules, activeIds]);
}

/** Returns a function that tells whether the restaurant is open at a timestamp. */
export function useOpeningHours(): (timestamp: number) => boolean {
  const [hours = null] = useDocuments(hoursQuery);
  const getLocalTime = useGetLocalTime();
  return (timestamp) => isOpenAt(hours, getLocalTime(timestamp));
}
