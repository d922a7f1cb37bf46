import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Clock } from "@/core/common/time";
import type { PurchaseVerifier } from "./billing/purchase-verifier";
import type { DeliveryPlatform } from "./delivery/delivery-platform";
import type { Mailer } from "./mail/mailer";
import type { DishSuggester } from "./photo/dish-suggester";
import type { PushSender } from "./push/push-sender";
import type { UpiProvider } from "./upi/upi-provider";

/** What an entry point passes to `createFunctions`. An absent optional service disables its feature. */
export interface FunctionServices {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  upiProvider?: UpiProvider;
  deliveryPlatforms: { A?: DeliveryPlatform; B?: DeliveryPlatform };
  dishSuggester?: DishSuggester;
  pushSender?: PushSender;
  purchaseVerifier?: PurchaseVerifier;
}
