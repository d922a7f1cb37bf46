/** `available` includes a permission that has not been requested yet. */
export type SpeechAccess = "available" | "denied" | "unsupported";

export type SpeechFailure = "denied" | "network" | "microphone" | "unsupported" | "unknown";

export interface ListeningRequest {
  /** A BCP 47 tag, such as "en-IN". */
  languageTag: string;
  /** Phrases that the recognizer should expect, most important first. */
  hints: string[];
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called once, unless the session is aborted. Silence is not a failure. */
  onEnd: (failure: SpeechFailure | null) => void;
}

export interface ListeningSession {
  /** Stops recording. The final transcript and `onEnd` follow. */
  stop(): void;
  /** Stops recording, with no further callbacks. */
  abort(): void;
}

export interface SpeechRecognizer {
  getAccess(): Promise<SpeechAccess>;
  /** Requests permission if necessary, then records until the session is stopped or fails. */
  startListening(request: ListeningRequest): ListeningSession;
}
