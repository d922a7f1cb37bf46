import { once } from "es-toolkit";
import { Asset } from "expo-asset";
import type { AudibleSound } from "@/core/kitchen/models/alert-sound";
import { SOUND_ASSETS, type PlaybackResult } from "./sound-assets";

/** Safari grants autoplay per element, so one element plays every sound. */
const getAudioElement = once(() => new Audio());

/** expo-audio's web player discards the promise of `play()`, so it cannot report a blocked playback. */
export async function playSound(sound: AudibleSound): Promise<PlaybackResult> {
  const audio = getAudioElement();
  audio.src = Asset.fromModule(SOUND_ASSETS[sound]).uri;
  try {
    await audio.play();
  } catch (error) {
    const errorName = error instanceof DOMException ? error.name : null;
    if (errorName === "NotAllowedError") return "blocked";
    // An AbortError means that a later sound replaced this one.
    if (errorName !== "AbortError") throw error;
  }
  return "started";
}
