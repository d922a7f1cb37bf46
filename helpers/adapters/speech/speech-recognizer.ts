import type { SpeechRecognizer } from "@/core/voice/models/speech-recognizer";

export function createSpeechRecognizer(): SpeechRecognizer | undefined {
  return undefined;
}
