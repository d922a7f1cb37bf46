import type { OrderLine } from "@/core/orders/models/order-line.model";
import { isLineInKitchen } from "@/core/orders/rules/line-progress";

/** `before` is `null` for a line that is new to the observer. */
export interface LineChange {
  before: OrderLine | null;
  after: OrderLine;
}

/** Returns the line that a partial void, comp or move split `portion` off, or `null` for a newly sent line. */
function findSourceLine(lines: readonly OrderLine[], portion: OrderLine): OrderLine | null {
  const isSource = ({ sendId, sortIndex, voided }: OrderLine): boolean =>
    sendId === portion.sendId && sortIndex === portion.sortIndex && !voided;
  return lines.find(isSource) ?? null;
}

export function diffLines(previousLines: readonly OrderLine[], lines: readonly OrderLine[]): LineChange[] {
  if (lines === previousLines) return [];
  const previousById = new Map(previousLines.map((line) => [line.id, line]));
  return lines
    .filter((line) => line !== previousById.get(line.id))
    .map((after) => ({ before: previousById.get(after.id) ?? findSourceLine(previousLines, after), after }));
}

/** Shared by every line of a send, and by the push alert for it. */
export function getSendEventId({ sendId }: OrderLine): string {
  return `send/${sendId}`;
}

/** True when a line becomes due for cooking: it is sent unheld, or its course is fired. */
export function hasBeenFired({ before, after }: LineChange): boolean {
  return (before === null || before.held) && !after.held && !after.voided && after.status !== "served";
}

export function hasBecomeReady({ before, after }: LineChange): boolean {
  return after.status === "ready" && !after.voided && before?.status !== "ready";
}

/** Identifies the send, fire or void that a cook must notice, or returns `null` for any other change. */
export function getKitchenEventId(change: LineChange): string | null {
  const { before, after } = change;
  if (!isLineInKitchen(after)) return null;
  if (after.voided) return before?.voided ? null : `void/${after.id}`;
  if (before === null) return getSendEventId(after);
  return hasBeenFired(change) ? `fire/${after.sendId}/${after.course}` : null;
}
