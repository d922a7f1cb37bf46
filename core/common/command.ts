import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";
import type { MessageKey } from "./message-keys";
import { hasPermission, type Permission, type Role } from "./permissions";
import type { Query } from "./query";
import { RejectionError, type Rejection } from "./rejection";
import type { Transaction } from "./transaction";

export type CommandType = MessageKey<"commands">;

export interface Actor {
  id: string;
  name: string;
  role: Role;
  active: boolean;
}

/** What the activity log shows about a command, besides its type, actor and time. */
export interface AuditDetails {
  subject: string;
  reason: string | null;
  amount: number | null;
}

export interface CommandContext {
  /** Unique per command, so ids derived from it are equal on the device and the server. */
  commandId: string;
  restaurantId: string;
  actor: Actor;
  /** When the user issued the command, clamped to the 24 hours before `now`. */
  issuedAt: number;
  now: number;
  /** Lists the command in the activity log. */
  recordAudit(details: AuditDetails): void;
}

export interface Command<Payload = unknown, Result = unknown, Input = Payload> {
  type: CommandType;
  schema: z.ZodType<Payload, Input>;
  permission: Permission;
  canQueueOffline: boolean;
  /** The device transmits it before rendering its result, instead of just after. */
  isUrgent?: boolean;
  /**
   * Set if money has changed hands by the time the command is queued. The device cannot close the shift while
   * the command is unsent or rejected. A rejected `payment` cannot be dismissed; `drawer` needs a confirmation.
   */
  moneyKind?: "payment" | "drawer";
  /** The command also runs for staff who have lost payment access, so `execute` must check `isActorAllowed`. */
  runsAfterAccessLoss?: boolean;
  /** Reads known from the payload, loaded in the server's first round trip. Other reads load on demand. */
  getPrefetchQueries?(payload: Payload, restaurantId: string): Query[];
  /** Runs on the device before each transmission. `view` includes the effects of later queued commands. */
  preparePayload?(payload: Payload, view: Transaction): Payload;
  /** Pure, deterministic and run more than once. It rejects by throwing `RejectionError` and catches nothing. */
  execute(transaction: Transaction, payload: Payload, context: CommandContext): Result;
}

export function defineCommand<Payload, Result, Input>(
  command: Command<Payload, Result, Input>,
): Command<Payload, Result, Input> {
  return command;
}

export function isActorAllowed(actor: Actor, permission: Permission): boolean {
  return actor.active && hasPermission(actor.role, permission);
}

export function assertPermission(actor: Actor, permission: Permission): void {
  if (!actor.active) throw new RejectionError("common.noStaffAccess");
  if (!hasPermission(actor.role, permission)) throw new RejectionError("common.forbidden");
}

const commandEnvelopeSchema = z.object({
  id: idSchema,
  restaurantId: idSchema,
  deviceId: idSchema.max(40),
  sequence: z.int().min(1),
  type: z.string().max(LIMITS.nameLength),
  payload: z.unknown(),
  issuedAt: timestampSchema,
});
export type CommandEnvelope = z.infer<typeof commandEnvelopeSchema>;

/** A request with no commands is a heartbeat. */
export const commandRequestSchema = z.object({
  /** The user who issued the commands. The server fails the call if the auth token names another. */
  userId: idSchema,
  commands: z.array(commandEnvelopeSchema).max(LIMITS.commandsPerCall),
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export type Outcome<Result = unknown> =
  { status: "applied"; result: Result } | { status: "rejected"; rejection: Rejection };

export function unwrapOutcome<Result>(outcome: Outcome<Result>): Result {
  if (outcome.status === "rejected")
    throw new RejectionError(outcome.rejection.code, outcome.rejection.params);
  return outcome.result;
}

export interface CommandResponse {
  /** In request order. It is shorter than the request when a command failed transiently. */
  outcomes: Outcome[];
  serverTime: number;
}
