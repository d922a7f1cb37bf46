import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import type { Unsubscribe } from "@/core/sync/backend";

/** A return to the foreground reports `true`, which makes the sync layer test the connection at once. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => listener(isConnected !== false)),
    AppState.addEventListener("change", (state) => {
      if (state === "active") listener(true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
