import { startApp } from "./start";
import { createFirebaseServices, readFirebaseSettings } from "@/helpers/adapters/firebase";
import { createSpeechRecognizer } from "@/helpers/adapters/speech/speech-recognizer";

const { settings, missingNames } = readFirebaseSettings();

startApp(
  settings
    ? { ...createFirebaseServices(settings), speechRecognizer: createSpeechRecognizer() }
    : { missingSettingNames: missingNames },
);
