import type { AudibleSound } from "@/core/kitchen/models/alert-sound";

export const SOUND_ASSETS: Record<AudibleSound, number> = {
  bell: require("@/assets/sounds/bell.wav"),
  chime: require("@/assets/sounds/chime.wav"),
  marimba: require("@/assets/sounds/marimba.wav"),
  pager: require("@/assets/sounds/pager.wav"),
  whistle: require("@/assets/sounds/whistle.wav"),
};

/** A browser blocks playback until the user has interacted with the page. */
export type PlaybackResult = "started" | "blocked";
