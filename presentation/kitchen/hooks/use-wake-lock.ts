import { noop } from "es-toolkit";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "expo-router";
import { AppState } from "react-native";

const WAKE_LOCK_TAG = "kitchen-display";

/** A browser may deny the lock, which leaves the system's screen timeout in effect. */
function requestWakeLock(): void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(noop);
}

function holdWakeLock(): () => void {
  requestWakeLock();
  // A browser releases the lock whenever its tab is hidden.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") requestWakeLock();
  });
  return () => {
    subscription.remove();
    deactivateKeepAwake(WAKE_LOCK_TAG).catch(noop);
  };
}

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  useFocusEffect(holdWakeLock);
}
