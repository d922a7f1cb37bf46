import { Platform } from "react-native";
import type { SpeechRecognizer } from "@/core/voice/models/speech-recognizer";
import { startListeningSession, type SpeechModule } from "./listening-session";
import { isSpeechModuleInstalled } from "./speech-module";

async function loadSpeechModule(): Promise<SpeechModule> {
  return (await import("expo-speech-recognition")).ExpoSpeechRecognitionModule;
}

/** Returns `undefined` in a build without the native module. */
export function createSpeechRecognizer(): SpeechRecognizer | undefined {
  if (!isSpeechModuleInstalled()) return undefined;
  return {
    async getAccess() {
      const speechModule = await loadSpeechModule();
      if (!speechModule.isRecognitionAvailable()) return "unsupported";
      // A browser reports a denied permission only when recognition starts.
      if (Platform.OS === "web") return "available";
      const { granted, canAskAgain } = await speechModule.getPermissionsAsync();
      return granted || canAskAgain ? "available" : "denied";
    },
    startListening: (request) => startListeningSession(loadSpeechModule(), request),
  };
}
