/** The web implementation of expo-speech-recognition is always in the bundle. */
export function isSpeechModuleInstalled(): boolean {
  return true;
}
