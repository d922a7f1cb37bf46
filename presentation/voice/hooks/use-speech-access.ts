import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { logBackgroundError } from "@/core/sync/sync-environment";
import type { SpeechAccess } from "@/core/voice/models/speech-recognizer";
import { useServices } from "@/presentation/sync/context/app-context";

/** Checks again whenever the app returns to the foreground, as it does from the system settings. */
export function useSpeechAccess(): { access: SpeechAccess; markDenied: () => void } {
  const { speechRecognizer } = useServices();
  const [access, setAccess] = useState<SpeechAccess>("unsupported");
  useEffect(() => {
    const refreshAccess = (): void => void speechRecognizer?.getAccess().then(setAccess, logBackgroundError);
    refreshAccess();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshAccess();
    });
    return () => subscription.remove();
  }, [speechRecognizer]);
  return { access, markDenied: () => setAccess("denied") };
}
