import type { SpeechRecognizer } from "@/core/voice/models/speech-recognizer";
import { createSpeechRecognizer } from "@/helpers/adapters/speech/speech-recognizer";

declare global {
  interface Window {
    /** Set by a browser test before the app starts. */
    scriptedSpeechRecognizer?: SpeechRecognizer;
  }
}

export function createDevSpeechRecognizer(): SpeechRecognizer | undefined {
  return window.scriptedSpeechRecognizer ?? createSpeechRecognizer();
}
