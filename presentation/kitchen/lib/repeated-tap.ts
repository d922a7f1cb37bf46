import type { GestureResponderEvent } from "react-native";

export const TAP_GUARD_MS = 500;
const TAP_RADIUS = 40;

let lastTap = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Records `event`, and returns true if it repeats the last accepted tap. It compares screen positions, not targets,
 * because the first tap can move its card away and leave another under the finger.
 */
export function isRepeatedTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  if (timeStamp - lastTap.timeStamp < TAP_GUARD_MS && distance < TAP_RADIUS) return true;
  lastTap = { timeStamp, pageX, pageY };
  return false;
}
