import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { logBackgroundError } from "@/core/sync/sync-environment";

export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(logBackgroundError);
}
