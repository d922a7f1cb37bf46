import { memoize } from "es-toolkit";
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { AudibleSound } from "@/core/kitchen/models/alert-sound";
import { SOUND_ASSETS, type PlaybackResult } from "./sound-assets";

/** Each player is kept for the lifetime of the app. */
const getPlayer = memoize((sound: AudibleSound): AudioPlayer => createAudioPlayer(SOUND_ASSETS[sound]));

export async function playSound(sound: AudibleSound): Promise<PlaybackResult> {
  // Set before every playback, because speech recognition reconfigures the iOS audio session.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  const player = getPlayer(sound);
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
  return "started";
}
