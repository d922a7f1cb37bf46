import { PortalProvider } from "@gorhom/portal";
import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { PushAlerts } from "@/presentation/alerts/components/push-alerts";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import {
  RestaurantClientContext,
  RestaurantContext,
  useRestaurantClient,
} from "@/presentation/sync/context/restaurant-context";
import { useSession } from "@/presentation/sync/context/session-context";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { useStore } from "zustand";
import { STACK_OPTIONS } from "../lib/stack-options";

function RestaurantStack(): ReactElement {
  const { documents, status } = useLiveQuery(getRestaurantQuery(useRestaurantClient().restaurantId));
  const [restaurant] = documents;
  if (!restaurant) return <LoadingScreen status={status} />;
  return (
    <RestaurantContext value={restaurant}>
      <PortalProvider>
        <Stack screenOptions={STACK_OPTIONS} />
        <PushAlerts />
      </PortalProvider>
    </RestaurantContext>
  );
}

/** Requires a current restaurant. Every screen remounts when the restaurant or the role changes. */
export function RestaurantLayout(): ReactElement {
  const { account, restaurantClient: client } = useStore(useSession().store);
  if (!account) return <LoadingScreen status="loading" />;
  if (!client) return <Redirect href="/welcome" />;
  return (
    <RestaurantClientContext
      key={`${client.restaurantId}/${client.actor.role}/${client.actor.name}`}
      value={client}
    >
      <RestaurantStack />
    </RestaurantClientContext>
  );
}
