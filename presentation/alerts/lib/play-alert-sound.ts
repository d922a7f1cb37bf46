import { create } from "zustand";
import type { AlertSound } from "@/core/kitchen/models/alert-sound";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { playSound } from "@/helpers/adapters/sound/play-sound";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { claimEvent } from "./claim-event";

/** `isBlocked` is true if the browser refused the last playback. */
export const usePlayback = create(() => ({ isBlocked: false }));

/** Plays `sound`, which defaults to this device's setting. It never throws. */
export function playAlertSound(sound: AlertSound = useDeviceSettings.getState().sound): void {
  if (sound === "silent") return;
  playSound(sound)
    .then((result) => usePlayback.setState({ isBlocked: result === "blocked" }))
    .catch(logBackgroundError);
}

/** Plays one sound if any of `eventIds` has not had one yet. */
export function playSoundForEvents(eventIds: readonly string[]): void {
  const newEventIds = eventIds.filter(claimEvent);
  if (newEventIds.length > 0) playAlertSound();
}
