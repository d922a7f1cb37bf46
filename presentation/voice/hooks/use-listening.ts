import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { ListeningSession, SpeechFailure } from "@/core/voice/models/speech-recognizer";
import { useServices } from "@/presentation/sync/context/app-context";

/** Apple advises at most 100 contextual strings. */
const MAX_HINTS = Platform.OS === "ios" ? 100 : 500;

interface ListeningState {
  isListening: boolean;
  transcript: string;
  failure: SpeechFailure | null;
}

interface Listening extends ListeningState {
  startListening: () => void;
  stopListening: () => void;
}

const INITIAL_STATE: ListeningState = { isListening: true, transcript: "", failure: null };

/** Starts listening on mount and releases the microphone on unmount. */
export function useListening(
  items: readonly MenuItem[],
  onEnd: (transcript: string, failure: SpeechFailure | null) => void,
): Listening {
  const { speechRecognizer } = useServices();
  const { i18n } = useTranslation();
  const [state, setState] = useState(INITIAL_STATE);
  const sessionRef = useRef<ListeningSession>(undefined);
  const notifyEnd = useEffectEvent(onEnd);
  const getSettings = useEffectEvent(() => ({
    languageTag: `${i18n.language}-IN`,
    hints: items.slice(0, MAX_HINTS).map(({ name }) => name),
  }));

  useEffect(() => {
    if (!state.isListening) return;
    let lastTranscript = "";
    const session = speechRecognizer?.startListening({
      ...getSettings(),
      onTranscript: (transcript) => {
        lastTranscript = transcript;
        setState({ ...INITIAL_STATE, transcript });
      },
      onEnd: (failure) => {
        setState({ isListening: false, transcript: lastTranscript, failure });
        notifyEnd(lastTranscript, failure);
      },
    });
    sessionRef.current = session;
    return () => session?.abort();
  }, [speechRecognizer, state.isListening]);

  return {
    ...state,
    startListening: () => setState(INITIAL_STATE),
    stopListening: () => sessionRef.current?.stop(),
  };
}
