import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import {
  connectStoreProcedure,
  disconnectStoreProcedure,
  pollNowProcedure,
} from "@/core/delivery/procedures/delivery.procedures";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import { connectStore, disconnectStore } from "./connect-store";
import { pollLink } from "./poll-link";

const CONNECTS_PER_USER: RateLimit = { name: "deliveryConnect", maxCount: 20, windowMs: 10 * MINUTE_MS };
const POLLS_PER_RESTAURANT: RateLimit = { name: "deliveryPoll", maxCount: 60, windowMs: 10 * MINUTE_MS };

const connectStoreHandler = defineHandler(
  connectStoreProcedure,
  async (services, { platform, ...details }, { userId, restaurantId }) => {
    await consumeRateLimit(services, CONNECTS_PER_USER, userId);
    await connectStore(services, restaurantId, platform, details);
    return null;
  },
);

const disconnectStoreHandler = defineHandler(
  disconnectStoreProcedure,
  async (services, { platform }, { restaurantId }) => {
    await disconnectStore(services, restaurantId, platform);
    return null;
  },
);

const pollNowHandler = defineHandler(pollNowProcedure, async (services, { platform }, { restaurantId }) => {
  await consumeRateLimit(services, POLLS_PER_RESTAURANT, restaurantId);
  if (!(await pollLink(services, restaurantId, platform))) throw new RejectionError("delivery.pollBlocked");
  return null;
});

export const deliveryHandlers: ProcedureHandler[] = [
  connectStoreHandler,
  disconnectStoreHandler,
  pollNowHandler,
];
