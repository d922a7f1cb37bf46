import type { Dayjs } from "dayjs";
import { useCallback } from "react";
import type { Actor } from "@/core/common/command";
import { formatMoney } from "@/core/common/money";
import { hasPermission, type Permission } from "@/core/common/permissions";
import { getBusinessDate, getLocalTime } from "@/core/common/time";
import { getImageUrl } from "@/core/images/rules/image-url";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { useServices } from "@/presentation/sync/context/app-context";
import { useRequiredContext } from "@/presentation/sync/context/use-required-context";
import { RestaurantContext, useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useClockValue } from "./use-now";

export function useRestaurant(): Restaurant {
  return useRequiredContext(RestaurantContext);
}

export function useActor(): Actor {
  return useRestaurantClient().actor;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useActor().role, permission);
}

/** Returns a function that formats minor units in the restaurant's currency. */
export function useFormatMoney(): (amount: number) => string {
  const { currency } = useRestaurant();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}

/** Returns a function that converts a timestamp to the restaurant's local time. */
export function useGetLocalTime(): (timestamp: number) => Dayjs {
  const { timezone } = useRestaurant();
  return (timestamp) => getLocalTime(timestamp, timezone);
}

export function useBusinessDate(): string {
  const restaurant = useRestaurant();
  return useClockValue((now) => getBusinessDate(now, restaurant));
}

export function useImageUrl(imageId: string | null): string | null {
  const { functionsUrl } = useServices();
  const { restaurantId } = useRestaurantClient();
  return imageId && getImageUrl(functionsUrl, restaurantId, imageId);
}
