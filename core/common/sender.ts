import { z } from "zod";
import type { Collection } from "./collection";

/** A command's position in the outbox of one user on one device. */
export interface SenderSequence {
  senderId: string;
  sequence: number;
}

const MAX_SENDERS_PER_DOCUMENT = 24;

export function getSenderId(userId: string, deviceId: string): string {
  return `${userId}_${deviceId}`;
}

/** Returns a document's `appliedSequences` after a write by `sender`, most recent sender first. */
export function addAppliedSequence(applied: SenderSequence[], sender: SenderSequence): SenderSequence[] {
  const others = applied.filter(({ senderId }) => senderId !== sender.senderId);
  return [sender, ...others].slice(0, MAX_SENDERS_PER_DOCUMENT);
}

export function getAppliedSequences(storedData: Record<string, unknown> | undefined): SenderSequence[] {
  return (storedData?.appliedSequences as SenderSequence[] | undefined) ?? [];
}

const senderCursorSchema = z.object({ id: z.string(), sequence: z.int() });
export type SenderCursor = z.infer<typeof senderCursorSchema>;

/** The last sequence committed per sender. A device listens to it to learn that its listeners are current. */
export const senderCursorCollection: Collection<SenderCursor> = {
  name: "senderCursors",
  schema: senderCursorSchema,
  readPermission: "restaurant.view",
};
