import { clamp, forEachAsync, uniq } from "es-toolkit";
import { warn as logWarning } from "firebase-functions/logger";
import { MINUTE_MS, SECOND_MS } from "@/core/common/time";
import { deliveryLinkCollection, type PlatformId } from "@/core/delivery/models/delivery-link.model";
import { getOpenReportOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import { runTransaction } from "../store/run-transaction";
import { applyOrderEvents } from "./apply-order-events";
import { isPlatformError, PlatformError, type PlatformEvent } from "./delivery-platform";
import { sendDueReports } from "./report-delivery-progress";
import { getPlatform, readConnection, type StoreConnection } from "./store-connection";

/** The lease only saves duplicate work. Receipts keep overlapping polls correct. */
export const POLL_LEASE_MS = 90 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 5 * MINUTE_MS;
const CONCURRENT_ORDER_COUNT = 3;

/** Runs `task` for each id and returns the errors. Only a rate limit stops the remaining tasks. */
async function runOrderTasks(ids: string[], task: (id: string) => Promise<void>): Promise<unknown[]> {
  const errors: unknown[] = [];
  const findRateLimit = (): unknown => errors.find((error) => isPlatformError(error, "rateLimited"));
  const runTask = async (id: string): Promise<void> => {
    if (!findRateLimit()) await task(id).catch((error: unknown) => errors.push(error));
  };
  await forEachAsync(ids, runTask, { concurrency: CONCURRENT_ORDER_COUNT });
  if (findRateLimit()) throw findRateLimit();
  return errors;
}

/** An event is acknowledged only after its effect is stored. Returns the errors. */
async function importEvents(services: FunctionServices, connection: StoreConnection): Promise<unknown[]> {
  const platform = getPlatform(services, connection.link.id);
  const events = await platform.listEvents(connection.credentials);
  const storedEvents: PlatformEvent[] = [];
  const errors = await runOrderTasks(uniq(events.map(({ externalId }) => externalId)), async (externalId) => {
    const orderEvents = events.filter((event) => event.externalId === externalId);
    await applyOrderEvents(services, connection, externalId, orderEvents);
    storedEvents.push(...orderEvents);
  });
  await platform
    .acknowledgeEvents(connection.credentials, storedEvents)
    .catch((error: unknown) => errors.push(error));
  return errors;
}

async function synchronizeStore(services: FunctionServices, connection: StoreConnection): Promise<unknown[]> {
  const { restaurantId, link } = connection;
  const importErrors = await importEvents(services, connection);
  const orders = await readQuery(services, restaurantId, getOpenReportOrdersQuery(link.id));
  const orderIds = orders.map(({ id }) => id);
  const reportErrors = await runOrderTasks(orderIds, (id) => sendDueReports(services, restaurantId, id));
  return [...importErrors, ...reportErrors];
}

function acquireLease(
  services: FunctionServices,
  restaurantId: string,
  platformId: PlatformId,
): Promise<StoreConnection | null> {
  const now = services.clock.getTime();
  return runTransaction(services, restaurantId, (transaction) => {
    const connection = readConnection(transaction, restaurantId, platformId);
    if (!connection?.link.enabled || connection.link.pollBlockedUntil > now) return null;
    const link = transaction.update(deliveryLinkCollection, platformId, {
      pollBlockedUntil: now + POLL_LEASE_MS,
    });
    return { ...connection, link };
  });
}

/** Records the outcome, unless the link was edited or leased again during the poll. */
function releaseLease(
  services: FunctionServices,
  { restaurantId, link }: StoreConnection,
  error: PlatformError | undefined,
): Promise<void> {
  const now = services.clock.getTime();
  return runTransaction(services, restaurantId, (transaction) => {
    if (transaction.get(deliveryLinkCollection, link.id)?.pollBlockedUntil !== link.pollBlockedUntil) return;
    transaction.update(deliveryLinkCollection, link.id, {
      lastPolledAt: now,
      lastError: error?.kind ?? null,
      pollBlockedUntil: error?.retryAfterMs ? now + clamp(error.retryAfterMs, 0, MAX_RETRY_AFTER_MS) : 0,
    });
  });
}

function convertToPlatformError(cause: unknown): PlatformError {
  if (cause instanceof PlatformError) return cause;
  return new PlatformError("importFailed", "Storing a delivery order failed", { cause });
}

/** Polls one link. Resolves with false if it is missing, disabled, leased or rate limited. */
export async function pollLink(
  services: FunctionServices,
  restaurantId: string,
  platformId: PlatformId,
): Promise<boolean> {
  const connection = await acquireLease(services, restaurantId, platformId);
  if (!connection) return false;
  const errors = await synchronizeStore(services, connection).catch((error: unknown) => [error]);
  for (const error of errors) logWarning(`Polling platform ${platformId} for ${restaurantId} failed`, error);
  await releaseLease(services, connection, errors.map(convertToPlatformError)[0]);
  return true;
}
