import { revokePushTokenProcedure } from "@/core/auth/procedures/auth.procedures";
import { getCollectionPath } from "@/core/common/collection";
import { getSenderId } from "@/core/common/sender";
import { deviceCollection } from "@/core/kitchen/models/device.model";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { commitWithRetry } from "../store/retry-on-conflict";

/** The response is the same whether or not a registration matched. */
const revokePushTokenHandler = defineHandler(
  revokePushTokenProcedure,
  ({ firestore }, { restaurantId, userId, deviceId, pushToken, requestedAt }) =>
    commitWithRetry(async () => {
      const devices = firestore.collection(getCollectionPath(restaurantId, deviceCollection.name));
      const snapshot = await devices.doc(getSenderId(userId, deviceId)).get();
      const device = snapshot.exists ? deviceCollection.schema.parse(snapshot.data()) : null;
      // A delayed request must not clear the registration of a later sign-in.
      const isMatch = device?.pushToken === pushToken && device.registeredAt <= requestedAt;
      const batch = isMatch
        ? firestore.batch().update(snapshot.ref, { pushToken: "" }, { lastUpdateTime: snapshot.updateTime })
        : null;
      return { batch, result: null };
    }),
);

export const pushHandlers: ProcedureHandler[] = [revokePushTokenHandler];
