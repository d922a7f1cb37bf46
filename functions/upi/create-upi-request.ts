import { randomBytes, randomUUID } from "node:crypto";
import { warn as logWarning } from "firebase-functions/logger";
import { RejectionError } from "@/core/common/rejection";
import { SECOND_MS } from "@/core/common/time";
import { upiRequestCollection, type UpiQr, type UpiRequest } from "@/core/payments/models/upi-request.model";
import type { CreatedUpiRequest, UpiRequestInput } from "@/core/payments/procedures/upi.procedures";
import {
  openUpiRequest,
  recordUpiFailure,
  UPI_REQUEST_LIFETIME_MS,
} from "@/core/payments/rules/upi-requests";
import { executeServerCommand } from "../commands/execute-server-command";
import type { StaffCaller } from "../procedures/procedure-handler";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import { UpiProviderError, type UpiProvider } from "./upi-provider";

/** 32 hexadecimal digits. A UPI reference holds at most 35 letters and digits. */
const REFERENCE_BYTE_COUNT = 16;

async function createProviderRequest(
  services: FunctionServices,
  provider: UpiProvider,
  restaurantId: string,
  request: UpiRequest,
  amount: number,
): Promise<UpiQr> {
  try {
    return await provider.createRequest({
      reference: request.reference,
      merchantId: restaurantId,
      amount,
      expiresInSeconds: UPI_REQUEST_LIFETIME_MS / SECOND_MS,
    });
  } catch (error) {
    const now = services.clock.getTime();
    await runTransaction(services, restaurantId, (transaction) =>
      recordUpiFailure(transaction, request, now),
    );
    if (error instanceof UpiProviderError && error.kind === "unknownMerchant") {
      throw new RejectionError("payments.upiProviderMissing");
    }
    logWarning(`Creating UPI request ${request.reference} failed`, error);
    throw new RejectionError("payments.upiProviderFailed");
  }
}

/** Stores the pending payment before it calls the provider, so no payable request is ever unrecorded. */
export async function createUpiRequest(
  services: FunctionServices,
  provider: UpiProvider,
  input: UpiRequestInput,
  { restaurantId, actor }: StaffCaller,
): Promise<CreatedUpiRequest> {
  const reference = randomBytes(REFERENCE_BYTE_COUNT).toString("hex");
  const request = await executeServerCommand(
    services,
    { commandId: randomUUID(), restaurantId, type: "payments.requestUpi", actor },
    (transaction, context) => openUpiRequest(transaction, input, reference, context),
  );
  const { id: paymentId, expiresAt } = request;
  if (request.qr) return { paymentId, expiresAt, qr: request.qr };

  const qr = await createProviderRequest(services, provider, restaurantId, request, input.amount);
  await runTransaction(services, restaurantId, (transaction) =>
    transaction.update(upiRequestCollection, paymentId, { qr }),
  );
  return { paymentId, expiresAt, qr };
}
