import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";
import { systemClock } from "@/core/common/time";
import { createFunctions } from "./create-functions";
import { createOpenDeliveryPlatform } from "./delivery/open-delivery-platform";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { createVisionDishSuggester } from "./photo/vision-dish-suggester";
import type { FunctionServices } from "./services";
import { parseCredentials, parseSettings } from "./settings";
import { createHttpUpiProvider } from "./upi/http-upi-provider";

// One JSON secret, because a deployment requires every declared secret and most credentials are optional.
// `defineJsonSecret` is avoided because its parse error quotes part of the value.
const credentials = defineSecret("PAROSA_SECRETS");

function createProductionServices(): FunctionServices {
  const settings = parseSettings({ ...process.env, ...parseCredentials(credentials.value()) });
  const { UPI_URL, UPI_API_KEY, DELIVERY_A_URL, DELIVERY_B_URL, VISION_URL } = settings;
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    upiProvider: UPI_URL && UPI_API_KEY ? createHttpUpiProvider(UPI_URL, UPI_API_KEY) : undefined,
    deliveryPlatforms: {
      A: DELIVERY_A_URL ? createOpenDeliveryPlatform(DELIVERY_A_URL) : undefined,
      B: DELIVERY_B_URL ? createOpenDeliveryPlatform(DELIVERY_B_URL) : undefined,
    },
    dishSuggester: VISION_URL
      ? createVisionDishSuggester({
          baseUrl: VISION_URL,
          model: settings.VISION_MODEL,
          apiKey: settings.VISION_API_KEY,
        })
      : undefined,
  };
}

export const { executeCommands, callProcedure, images, guest, scheduledJobs } = createFunctions(
  createProductionServices,
  {
    region: defineString("PAROSA_REGION", { default: DEFAULT_FUNCTIONS_REGION }),
    minInstances: defineInt("PAROSA_MIN_INSTANCES", { default: 0 }),
    maxInstances: 20,
    // An instance serves 80 requests at once, some with images, and the default is 256 MiB.
    memory: "512MiB",
    secrets: [credentials],
  },
);
