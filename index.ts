import { startApp } from "./start";
import { connectFirebase, readFirebaseSettings } from "@/helpers/adapters/firebase";
import { createSpeechRecognizer } from "@/helpers/adapters/speech/speech-recognizer";

const { settings, missingNames } = readFirebaseSettings();

startApp(
  settings
    ? { ...connectFirebase(settings), speechRecognizer: createSpeechRecognizer() }
    : { missingSettingNames: missingNames },
);
