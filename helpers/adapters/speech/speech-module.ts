import { requireOptionalNativeModule } from "expo";

/** False in Expo Go, where importing expo-speech-recognition throws. */
export function isSpeechModuleInstalled(): boolean {
  return requireOptionalNativeModule("ExpoSpeechRecognition") !== null;
}
