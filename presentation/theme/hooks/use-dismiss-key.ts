import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls `onDismiss` on Android's back button. The most recently mounted caller handles it. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
