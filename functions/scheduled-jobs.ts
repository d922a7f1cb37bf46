import { error as logError } from "firebase-functions/logger";
import { pollDeliveryLinks } from "./delivery/poll-delivery-links";
import { finishRestaurantDeletions } from "./restaurant/purge-restaurant";
import type { FunctionServices } from "./services";
import { recheckUpiRequests } from "./upi/recheck-upi-requests";

/** Runs every minute. Runs can overlap or repeat, so a job must be idempotent. */
type ScheduledJob = (services: FunctionServices) => Promise<unknown>;

const SCHEDULED_JOBS: ScheduledJob[] = [pollDeliveryLinks, recheckUpiRequests, finishRestaurantDeletions];

export async function runScheduledJobs(services: FunctionServices): Promise<void> {
  const runJob = (job: ScheduledJob): Promise<unknown> =>
    job(services).catch((error: unknown) => logError(`Scheduled job ${job.name} failed`, error));
  await Promise.all(SCHEDULED_JOBS.map(runJob));
}
