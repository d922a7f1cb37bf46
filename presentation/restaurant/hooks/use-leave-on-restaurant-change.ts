import { router } from "expo-router";
import { useEffect } from "react";
import { useSession } from "@/presentation/sync/context/session-context";

/** Opens the user's first tab when another restaurant becomes the current one, whichever device chose it. */
export function useLeaveOnRestaurantChange(): void {
  const { store } = useSession();
  useEffect(
    () =>
      store.subscribe(({ account }, { account: previousAccount }) => {
        if (!previousAccount || account?.currentRestaurantId === previousAccount.currentRestaurantId) return;
        if (router.canDismiss()) router.dismissAll();
        router.replace("/welcome");
      }),
    [store],
  );
}
