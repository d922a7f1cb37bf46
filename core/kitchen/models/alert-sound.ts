export const ALERT_SOUNDS = ["bell", "chime", "marimba", "pager", "whistle", "silent"] as const;
export type AlertSound = (typeof ALERT_SOUNDS)[number];
export type AudibleSound = Exclude<AlertSound, "silent">;
