export interface SpeechRecognizer {
  isAvailable(): boolean;
}
