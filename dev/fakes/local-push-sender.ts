import type { PushSender } from "@/functions/push/push-sender";

export function createLocalPushSender(): PushSender {
  return { name: "PushSender" };
}
