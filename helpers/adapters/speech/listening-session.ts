import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { logBackgroundError } from "@/core/sync/sync-environment";
import type {
  ListeningRequest,
  ListeningSession,
  SpeechFailure,
} from "@/core/voice/models/speech-recognizer";

export type SpeechModule = typeof ExpoSpeechRecognitionModule;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  "not-allowed": "denied",
  network: "network",
  "audio-capture": "microphone",
  interrupted: "microphone",
  "language-not-supported": "unsupported",
  "service-not-allowed": "unsupported",
};

const SILENCE_CODES: ExpoSpeechRecognitionErrorCode[] = ["no-speech", "speech-timeout", "aborted"];

/** Android fails an on-device request, instead of falling back, when the language is not installed. */
async function canRecognizeOnDevice(speechModule: SpeechModule, languageTag: string): Promise<boolean> {
  if (!speechModule.supportsOnDeviceRecognition()) return false;
  return speechModule.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(languageTag),
    () => false,
  );
}

/** Forwards the module's events to `request` and returns a function that unsubscribes. */
function subscribeToEvents(speechModule: SpeechModule, request: ListeningRequest): () => void {
  const finalSegments: string[] = [];
  let failure: SpeechFailure | null = null;
  const subscriptions = [
    // In continuous mode, each result holds only the speech since the last final result.
    speechModule.addListener("result", ({ isFinal, results }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) return;
      request.onTranscript([...finalSegments, segment].join(" "));
      if (isFinal) finalSegments.push(segment);
    }),
    speechModule.addListener("error", ({ error }) => {
      if (!SILENCE_CODES.includes(error)) failure = FAILURES[error] ?? "unknown";
    }),
    speechModule.addListener("end", () => request.onEnd(failure)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function startListeningSession(
  modulePromise: Promise<SpeechModule>,
  request: ListeningRequest,
): ListeningSession {
  let recording: { speechModule: SpeechModule; unsubscribe: () => void } | null = null;
  let hasEnded = false;

  const releaseSession = (): void => {
    hasEnded = true;
    recording?.unsubscribe();
    recording = null;
  };
  const onEnd = (failure: SpeechFailure | null): void => {
    if (hasEnded) return;
    releaseSession();
    request.onEnd(failure);
  };
  // The web implementation still calls a removed listener until its recognition ends.
  const onTranscript = (transcript: string): void => {
    if (!hasEnded) request.onTranscript(transcript);
  };
  const startRecording = async (): Promise<void> => {
    const speechModule = await modulePromise;
    if (!(await speechModule.requestPermissionsAsync()).granted) return onEnd("denied");
    const requiresOnDeviceRecognition = await canRecognizeOnDevice(speechModule, request.languageTag);
    if (hasEnded) return;
    recording = {
      speechModule,
      unsubscribe: subscribeToEvents(speechModule, { ...request, onTranscript, onEnd }),
    };
    speechModule.start({
      lang: request.languageTag,
      contextualStrings: request.hints,
      interimResults: true,
      continuous: true,
      requiresOnDeviceRecognition,
    });
  };
  startRecording().catch((error: unknown) => {
    logBackgroundError(error);
    onEnd("unknown");
  });

  return {
    stop: () => (recording ? recording.speechModule.stop() : onEnd(null)),
    abort() {
      const speechModule = recording?.speechModule;
      releaseSession();
      speechModule?.abort();
    },
  };
}
