import { startApp } from "../start";
import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";
import { createDeferredBackend } from "@/core/sync/deferred-backend";
import { createFirebaseBackend } from "@/core/sync/firebase-backend";
import { createFirebaseClients } from "@/helpers/adapters/firebase";
import { getAppUrl } from "./client/app-url";
import { connectEmulators } from "./client/connect-emulators";
import { DemoSignIn, signInWithoutCode } from "./client/demo-sign-in";
import { createDevSpeechRecognizer } from "./client/dev-speech-recognizer";
import { createLocalBilling } from "./client/local-billing";
import { createLocalPushService } from "./client/local-push-service";
import { stackHost, stackPorts } from "./client/stack-location";
import { EMULATOR_PROJECT_ID, getFunctionsUrl } from "./stack-address";

const backend = createDeferredBackend(() => {
  const clients = createFirebaseClients({
    apiKey: "emulator",
    projectId: EMULATOR_PROJECT_ID,
    region: DEFAULT_FUNCTIONS_REGION,
  });
  connectEmulators(clients, stackHost, stackPorts);
  return createFirebaseBackend(clients);
});

const loginEmail = getAppUrl().searchParams.get("login");
if (loginEmail) void signInWithoutCode(backend, loginEmail);

startApp({
  backend,
  functionsUrl: getFunctionsUrl(stackHost, stackPorts),
  createPushService: createLocalPushService,
  billing: createLocalBilling(),
  speechRecognizer: createDevSpeechRecognizer(),
  SignInFooter: DemoSignIn,
});
