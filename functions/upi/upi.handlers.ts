import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import {
  checkUpiRequestProcedure,
  createUpiRequestProcedure,
} from "@/core/payments/procedures/upi.procedures";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import type { FunctionServices } from "../services";
import { checkUpiRequest } from "./check-upi-request";
import { createUpiRequest } from "./create-upi-request";
import { UpiProviderError, type UpiProvider } from "./upi-provider";

const REQUESTS_PER_USER: RateLimit = { name: "upiRequest", maxCount: 100, windowMs: 10 * MINUTE_MS };

function getProviderOrReject({ upiProvider }: FunctionServices): UpiProvider {
  if (!upiProvider) throw new RejectionError("payments.upiProviderMissing");
  return upiProvider;
}

const createRequestHandler = defineHandler(createUpiRequestProcedure, async (services, input, caller) => {
  const provider = getProviderOrReject(services);
  await consumeRateLimit(services, REQUESTS_PER_USER, caller.userId);
  return createUpiRequest(services, provider, input, caller);
});

const checkRequestHandler = defineHandler(
  checkUpiRequestProcedure,
  async (services, { paymentId }, { restaurantId }) => {
    try {
      return await checkUpiRequest(services, getProviderOrReject(services), restaurantId, paymentId);
    } catch (error) {
      throw error instanceof UpiProviderError ? new RejectionError("payments.upiStatusUnknown") : error;
    }
  },
);

export const upiHandlers: ProcedureHandler[] = [createRequestHandler, checkRequestHandler];
