import { chunk } from "es-toolkit";
import type { DocumentReference } from "firebase-admin/firestore";
import { warn as logWarning } from "firebase-functions/logger";
import { upiRequestCollection } from "@/core/payments/models/upi-request.model";
import { scheduleNextCheck } from "@/core/payments/rules/upi-requests";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import { checkUpiRequest } from "./check-upi-request";
import { UpiProviderError, type UpiProvider } from "./upi-provider";

const MAX_CHECKS_PER_RUN = 200;
const CONCURRENT_CHECK_COUNT = 10;

/** It schedules the next check first, so a request that keeps failing cannot starve the others. */
async function recheckRequest(
  services: FunctionServices,
  provider: UpiProvider,
  requestReference: DocumentReference,
): Promise<{ isRateLimited: boolean }> {
  const { id: paymentId, path } = requestReference;
  const [, restaurantId = ""] = path.split("/");
  const now = services.clock.getTime();
  try {
    await runTransaction(services, restaurantId, (transaction) =>
      scheduleNextCheck(transaction, paymentId, now),
    );
    await checkUpiRequest(services, provider, restaurantId, paymentId);
    return { isRateLimited: false };
  } catch (error) {
    logWarning(`Checking ${path} failed`, error);
    return { isRateLimited: error instanceof UpiProviderError && error.kind === "rateLimited" };
  }
}

/** Checks the due requests of every restaurant, longest overdue first. A rate limit ends the run. */
export async function recheckUpiRequests(services: FunctionServices): Promise<void> {
  const { upiProvider, firestore, clock } = services;
  if (!upiProvider) return;
  const { docs } = await firestore
    .collectionGroup(upiRequestCollection.name)
    .where("nextCheckAt", "<=", clock.getTime())
    .orderBy("nextCheckAt")
    .limit(MAX_CHECKS_PER_RUN)
    .select()
    .get();
  for (const snapshots of chunk(docs, CONCURRENT_CHECK_COUNT)) {
    const results = await Promise.all(snapshots.map(({ ref }) => recheckRequest(services, upiProvider, ref)));
    if (results.some(({ isRateLimited }) => isRateLimited)) return;
  }
}
