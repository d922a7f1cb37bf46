import { attempt } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";
import { assertPermission, type Command, type CommandEnvelope, type Outcome } from "@/core/common/command";
import { createDocumentQuery, type Query } from "@/core/common/query";
import { receiptCollection } from "@/core/common/receipt";
import { parseInput, RejectionError, type Rejection, type RejectionCode } from "@/core/common/rejection";
import { getSenderId, senderCursorCollection, type SenderSequence } from "@/core/common/sender";
import { clampDeviceTime } from "@/core/common/time";
import { Transaction, type DocumentSource } from "@/core/common/transaction";
import { findCommand } from "@/core/registry/registry";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { staffCollection, type Staff } from "@/core/staff/models/staff.model";
import type { PlanCommit, PlannedCommit } from "../store/commit-changes";
import { QueriesNotLoadedError } from "../store/firestore-source";
import { planCommand, planOutcome, type CommandBody, type CommandMetadata } from "./plan-command";

export function getSender(userId: string, { deviceId, sequence }: CommandEnvelope): SenderSequence {
  return { senderId: getSenderId(userId, deviceId), sequence };
}

function getInitialQueries(userId: string, envelope: CommandEnvelope): Query[] {
  const command = findCommand(envelope.type);
  // An invalid payload prefetches nothing. It is rejected after the permission check.
  const [, payloadQueries] = attempt(() =>
    command?.getPrefetchQueries?.(parseInput(command.schema, envelope.payload), envelope.restaurantId),
  );
  return [
    createDocumentQuery(receiptCollection, envelope.id),
    createDocumentQuery(staffCollection, userId),
    createDocumentQuery(restaurantCollection, envelope.restaurantId),
    createDocumentQuery(senderCursorCollection, getSender(userId, envelope).senderId),
    ...(payloadQueries ?? []),
  ];
}

function authorizeCommand(type: string, staff: Staff): Command {
  const command = findCommand(type);
  if (!command) throw new RejectionError("common.unknownCommand");
  if (!(command.runsAfterAccessLoss && staff.hasLostPaymentAccess))
    assertPermission(staff, command.permission);
  return command;
}

/** An unexpected error in a pure function would recur on every retry and block the outbox, so it rejects too. */
function convertToRejection(error: unknown, type: string): Rejection {
  if (error instanceof QueriesNotLoadedError) throw error;
  if (error instanceof RejectionError) return error.rejection;
  logError(`Command ${type} threw an unexpected error`, error);
  return { code: "common.internalError", params: {} };
}

function planUnrecordedRejection(code: RejectionCode): PlannedCommit<Outcome> {
  return { result: { status: "rejected", rejection: { code, params: {} } }, changes: [] };
}

/** A rejection gets a receipt too. Otherwise a delayed duplicate could apply a command that was shown as rejected. */
export function createDeviceCommandPlanner(
  userId: string,
  envelope: CommandEnvelope,
  now: number,
): PlanCommit<Outcome> {
  const initialQueries = getInitialQueries(userId, envelope);
  const { id: commandId, restaurantId, type } = envelope;

  return (source: DocumentSource, hasIdCollision: boolean) => {
    const transaction = new Transaction(source);
    transaction.prefetch(initialQueries);
    const receipt = transaction.get(receiptCollection, commandId);
    if (receipt?.actorId === userId) return { result: receipt.outcome, changes: [] };
    const staff = transaction.get(staffCollection, userId);
    if (!staff) return planUnrecordedRejection("common.noStaffAccess");
    if (receipt) return planUnrecordedRejection("common.alreadyExists");

    const issuedAt = clampDeviceTime(envelope.issuedAt, now);
    const sender = getSender(userId, envelope);
    const metadata: CommandMetadata = { commandId, restaurantId, type, actor: staff, sender, issuedAt, now };
    const body: CommandBody<unknown> = (commandTransaction, context) => {
      const command = authorizeCommand(type, staff);
      return command.execute(commandTransaction, parseInput(command.schema, envelope.payload), context);
    };
    try {
      return planCommand(source, metadata, body, hasIdCollision);
    } catch (error) {
      return planOutcome(transaction, metadata, {
        status: "rejected",
        rejection: convertToRejection(error, type),
      });
    }
  };
}
