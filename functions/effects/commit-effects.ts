import { withTimeout } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";
import { syncChangedAccounts } from "../auth/sync-account";
import { reportDeliveryProgress } from "../delivery/report-delivery-progress";
import { sendTicketAlerts } from "../push/send-ticket-alerts";
import type { FunctionServices } from "../services";
import type { Commit, CommitEffect } from "./commit-effect";

const EFFECT_TIMEOUT_MS = 5000;

const COMMIT_EFFECTS: CommitEffect[] = [syncChangedAccounts, sendTicketAlerts, reportDeliveryProgress];

/** Never throws, because the commit has already succeeded. */
export async function runCommitEffects(services: FunctionServices, commit: Commit): Promise<void> {
  const runEffect = (effect: CommitEffect): Promise<void> =>
    withTimeout(() => effect(services, commit), EFFECT_TIMEOUT_MS).catch((error: unknown) =>
      logError(`Commit effect ${effect.name} failed`, error),
    );
  await Promise.all(COMMIT_EFFECTS.map(runEffect));
}
