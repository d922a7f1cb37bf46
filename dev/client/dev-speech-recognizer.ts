export { createSpeechRecognizer as createDevSpeechRecognizer } from "@/helpers/adapters/speech/speech-recognizer";
