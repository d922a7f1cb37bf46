import type { PushService } from "@/core/kitchen/models/push-service";
import type { SyncClient } from "@/core/sync/sync-client";

export function createLocalPushService({ deviceId }: SyncClient): PushService {
  return { registerDevice: async () => deviceId, onAlert: () => () => undefined, setSound: () => undefined };
}
