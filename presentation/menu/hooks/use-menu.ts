import { useMemo } from "react";
import type { Menu } from "@/core/menu/models/menu.model";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import type { LiveResult } from "@/core/sync/live-queries";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";

/** `status` is `ready` when both the dishes and the categories are. */
export function useMenu(): Menu & Pick<LiveResult, "status"> {
  const { stations } = useRestaurant();
  const { documents: items, status: itemsStatus } = useLiveQuery(menuItemsQuery);
  const { documents: categories, status: categoriesStatus } = useLiveQuery(categoriesQuery);
  const status = itemsStatus === "ready" ? categoriesStatus : itemsStatus;
  return useMemo(() => ({ items, categories, stations, status }), [items, categories, stations, status]);
}
