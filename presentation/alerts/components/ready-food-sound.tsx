import { useIsFocused } from "expo-router";
import { hasBecomeReady } from "@/core/kitchen/rules/line-events";
import { useLineChanges } from "../hooks/use-line-changes";
import { playAlertSound } from "../lib/play-alert-sound";

/** Plays the device's sound when food becomes ready while the surrounding screen is focused. */
export function ReadyFoodSound(): null {
  const isFocused = useIsFocused();
  useLineChanges((changes) => {
    if (isFocused && changes.some(hasBecomeReady)) playAlertSound();
  });
  return null;
}
