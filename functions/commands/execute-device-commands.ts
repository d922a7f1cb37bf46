import { GrpcStatus } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import { z } from "zod";
import {
  commandRequestSchema,
  type CommandEnvelope,
  type CommandResponse,
  type Outcome,
} from "@/core/common/command";
import { runCommitEffects } from "../effects/commit-effects";
import type { FunctionServices } from "../services";
import { commitChanges } from "../store/commit-changes";
import { createDeviceCommandPlanner, getSender } from "./plan-device-command";

export async function executeDeviceCommand(
  services: FunctionServices,
  userId: string,
  envelope: CommandEnvelope,
): Promise<Outcome> {
  const { restaurantId } = envelope;
  const planCommit = createDeviceCommandPlanner(userId, envelope, services.clock.getTime());
  const sender = getSender(userId, envelope);
  try {
    const { result, changes } = await commitChanges(services.firestore, restaurantId, sender, planCommit);
    await runCommitEffects(services, { restaurantId, changes });
    return result;
  } catch (error) {
    // Firestore would refuse the same batch on every retry, which would block the device's outbox.
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.INVALID_ARGUMENT) throw error;
    logError(`Firestore refused the batch of command ${envelope.type}`, error);
    return { status: "rejected", rejection: { code: "common.payloadTooLarge", params: {} } };
  }
}

/** Executes the commands in order. It stops at a transient failure, so no command overtakes an earlier one. */
export async function executeDeviceCommands(
  services: FunctionServices,
  userId: string | undefined,
  data: unknown,
): Promise<CommandResponse> {
  const request = commandRequestSchema.safeParse(data);
  if (!request.success) throw new HttpsError("invalid-argument", z.prettifyError(request.error));
  if (userId !== request.data.userId) {
    throw new HttpsError("unauthenticated", "The auth token is missing or does not match userId");
  }
  const outcomes: Outcome[] = [];
  try {
    for (const envelope of request.data.commands)
      outcomes.push(await executeDeviceCommand(services, userId, envelope));
  } catch (error) {
    logError(`Command at index ${outcomes.length} failed and will be retried by the device`, error);
  }
  return { outcomes, serverTime: services.clock.getTime() };
}
