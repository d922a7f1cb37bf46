import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { AlertSound } from "./alert-sound";

export interface PushAlert extends Pick<OrderLine, "tabId" | "tabType" | "tabLabel"> {
  /** Identifies the event, so that it rings once however many times it is delivered. */
  eventId: string;
  /** For example `2 × Butter Naan, 1 × Dal Makhani`. */
  summary: string;
}

/** `trigger` is `received` for an alert that reaches the open app, and `opened` for a tapped system notification. */
export type PushAlertHandler = (
  alert: PushAlert,
  trigger: "received" | "opened",
) => { shouldPlaySound: boolean };

/** The device's half of push alerts. `PushSender` is the server's half. */
export interface PushService {
  /** Resolves with the token that a `PushSender` needs to reach this device. */
  registerDevice(): Promise<string>;
  /** Returns a function that removes `handler`. */
  onAlert(handler: PushAlertHandler): () => void;
  setSound(sound: AlertSound): void;
}
