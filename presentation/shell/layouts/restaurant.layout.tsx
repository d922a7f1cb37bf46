import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import type { RestaurantClient } from "@/core/sync/restaurant-client";
import { PushAlerts } from "@/presentation/alerts/components/push-alerts";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import { TodayReservationsListener } from "@/presentation/reservations/components/today-reservations-listener";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import {
  RestaurantClientContext,
  RestaurantContext,
  useRestaurantClient,
} from "@/presentation/sync/context/restaurant-context";
import { useSession } from "@/presentation/sync/context/session-context";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { useStore } from "zustand";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { PortalHost } from "@/presentation/theme/components/portal";
import { ScreenStack } from "../components/screen-stack";
import { SessionLayout } from "./session.layout";

function RestaurantStack(): ReactElement {
  const { documents, status } = useLiveQuery(getRestaurantQuery(useRestaurantClient().restaurantId));
  const canManageReservations = usePermission("reservations.manage");
  const [restaurant] = documents;
  if (!restaurant) return <LoadingScreen status={status} />;
  return (
    <RestaurantContext value={restaurant}>
      <PortalHost>
        <ScreenStack />
        <PushAlerts />
        {canManageReservations && (
          <DeferredMount>
            <TodayReservationsListener />
          </DeferredMount>
        )}
      </PortalHost>
    </RestaurantContext>
  );
}

function RestaurantProvider({ client }: { client: RestaurantClient }): ReactElement {
  const [initialClient] = useState(client);
  // Mounted screens observe the first client's cache. Welcome unmounts them and redirects to the first tab.
  if (client !== initialClient) return <Redirect href="/welcome" />;
  return (
    <RestaurantClientContext value={client}>
      <RestaurantStack />
    </RestaurantClientContext>
  );
}

function RestaurantGuard(): ReactElement {
  const { account, restaurantClient: client } = useStore(useSession().store);
  if (!account) return <LoadingScreen status="loading" />;
  return client ? <RestaurantProvider client={client} /> : <Redirect href="/welcome" />;
}

/** Requires a current restaurant. A change of restaurant, role or staff name leads to the first tab. */
export function RestaurantLayout(): ReactElement {
  return (
    <SessionLayout>
      <RestaurantGuard />
    </SessionLayout>
  );
}
