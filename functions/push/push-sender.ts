import type { PushAlert } from "@/core/kitchen/models/push-service";

export interface PushMessage {
  /** The value that `PushService.registerDevice` returned on the device. */
  pushToken: string;
  /** The device's chosen sound, or `silent`. */
  sound: string;
  alert: PushAlert;
}

/** The server's half of push alerts. `PushService` is the device's half. */
export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<void>;
}
