import type { Page } from "@playwright/test";
import type {
  ListeningRequest,
  SpeechAccess,
  SpeechFailure,
  SpeechRecognizer,
} from "@/core/voice/models/speech-recognizer";
import { getButton } from "./common";

declare global {
  interface Window {
    scriptedSpeechRecognizer?: SpeechRecognizer;
    activeListeningRequest?: ListeningRequest;
  }
}

/** Restarts the app with a recognizer that the test drives. */
export async function installRecognizer(page: Page, access: SpeechAccess = "available") {
  const initScript = await page.addInitScript((scriptedAccess) => {
    window.scriptedSpeechRecognizer = {
      getAccess: async () => scriptedAccess,
      startListening(request) {
        window.activeListeningRequest = request;
        return { stop: () => request.onEnd(null), abort: () => delete window.activeListeningRequest };
      },
    };
  }, access);
  await page.reload();
  await initScript.dispose();
}

export async function emitTranscript(page: Page, transcript: string) {
  await page.waitForFunction(() => window.activeListeningRequest);
  await page.evaluate((text) => window.activeListeningRequest?.onTranscript(text), transcript);
}

export async function emitFailure(page: Page, failure: SpeechFailure) {
  await page.waitForFunction(() => window.activeListeningRequest);
  await page.evaluate((code) => window.activeListeningRequest?.onEnd(code), failure);
}

export async function speakOrder(page: Page, transcript: string, buttonName = "Order by voice") {
  await getButton(page, buttonName).click();
  await emitTranscript(page, transcript);
  await getButton(page, "Done").click();
}

export function getVoiceLine(page: Page, text: string) {
  return page.getByTestId("voice-line").filter({ hasText: text });
}
