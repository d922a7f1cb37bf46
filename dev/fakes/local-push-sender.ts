import { debug as logDebug } from "firebase-functions/logger";
import type { PushSender } from "@/functions/push/push-sender";

/** Logs each message instead of delivering it. The local `PushService` raises the same alerts on the device. */
export function createLocalPushSender(): PushSender {
  return {
    async sendMessages(messages): Promise<void> {
      if (process.env.FUNCTIONS_EMULATOR) logDebug("Push messages", { messages });
    },
  };
}
