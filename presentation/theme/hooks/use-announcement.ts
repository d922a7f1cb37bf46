import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through TalkBack or VoiceOver when it changes. Only a browser announces `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
