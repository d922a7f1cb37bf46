import { groupBy } from "es-toolkit";
import type { AlertSound } from "@/core/kitchen/models/alert-sound";
import type { PushService } from "@/core/kitchen/models/push-service";
import { getKitchenEventId, getSendEventId, type LineChange } from "@/core/kitchen/rules/line-events";
import { buildOrderAlert } from "@/core/kitchen/rules/order-alert";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { getSessionLinesQuery } from "@/core/orders/queries/order.queries";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import type { Outbox } from "@/core/sync/outbox";
import type { SyncClient } from "@/core/sync/sync-client";
import { observeLineChanges } from "@/presentation/alerts/lib/observe-line-changes";
import { playAlertSound } from "@/presentation/alerts/lib/play-alert-sound";

/** Returns the new lines of each send that another device made. */
function listIncomingSends(changes: LineChange[], outbox: Outbox): OrderLine[][] {
  const ownCommandIds = new Set(outbox.getEntries().map(({ id }) => id));
  const lines = changes
    .filter((change) => getKitchenEventId(change) === getSendEventId(change.after))
    .map(({ after }) => after)
    .filter(({ sendId }) => !ownCommandIds.has(sendId));
  return Object.values(groupBy(lines, getSendEventId));
}

/** Raises alerts in-process from the Firestore listener on order lines, so it works only while the app is open. */
export function createLocalPushService({ deviceId, clock, store }: SyncClient): PushService {
  let chosenSound: AlertSound = "silent";
  return {
    registerDevice: async () => `local-${deviceId}`,
    setSound: (sound) => {
      chosenSound = sound;
    },
    onAlert: (handleAlert) => {
      const { session } = store.getState();
      const client = session?.store.getState().restaurantClient;
      if (!session || !client) return () => undefined;
      const { actor, liveQueries } = client;

      return observeLineChanges(liveQueries, getSessionLinesQuery(actor.role), clock, (changes) => {
        for (const lines of listIncomingSends(changes, session.outbox)) {
          const staff = liveQueries
            .computeResult(staffQuery)
            .documents.find(({ id }) => id === session.userId);
          const alert = staff && buildOrderAlert(lines, staff);
          if (alert && handleAlert(alert, "received").shouldPlaySound) playAlertSound(chosenSound);
        }
      });
    },
  };
}
