import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createOpenDeliveryPlatform } from "@/functions/delivery/open-delivery-platform";
import { createSmtpMailer } from "@/functions/mail/smtp-mailer";
import { createVisionDishSuggester } from "@/functions/photo/vision-dish-suggester";
import type { FunctionServices } from "@/functions/services";
import { createHttpUpiProvider } from "@/functions/upi/http-upi-provider";
import { createLocalPurchaseVerifier } from "../fakes/local-purchase-verifier";
import { createLocalPushSender } from "../fakes/local-push-sender";
import { EMULATOR_PROJECT_ID, getStackPorts } from "../stack-address";
import { SettableClock } from "./settable-clock";

export interface DevServices extends FunctionServices {
  clock: SettableClock;
}

/** The production clients, pointed at the emulators and fake servers of the stack at `portOffset`. */
export function createDevServices(portOffset: number): DevServices {
  const ports = getStackPorts(portOffset);
  process.env.METADATA_SERVER_DETECTION = "none";
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  // A client reads those variables when it is created, so each call needs its own app.
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const devServerUrl = `http://127.0.0.1:${ports.devServer}`;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: new SettableClock(portOffset),
    mailer: createSmtpMailer(`smtp://127.0.0.1:${ports.smtp}`, "Parosa <no-reply@parosa.test>"),
    upiProvider: createHttpUpiProvider(`${devServerUrl}/upi`, "fake-upi-key"),
    deliveryPlatforms: {
      A: createOpenDeliveryPlatform(`${devServerUrl}/delivery/A`),
      B: createOpenDeliveryPlatform(`${devServerUrl}/delivery/B`),
    },
    dishSuggester: createVisionDishSuggester({ baseUrl: `${devServerUrl}/vision` }),
    pushSender: createLocalPushSender(),
    purchaseVerifier: createLocalPurchaseVerifier(),
  };
}
