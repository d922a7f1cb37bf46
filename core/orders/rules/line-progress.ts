import { LINE_STATUSES, type LineStatus, type OrderLine } from "../models/order-line.model";
import type { Tab } from "../models/tab.model";

export function isLineReady(line: OrderLine): boolean {
  return line.status === "ready" && !line.voided;
}

export function isLineHeld(line: OrderLine): boolean {
  return line.held && !line.voided;
}

/** True until the line is served, or until a cook acknowledges its void. */
export function isLineInKitchen(line: OrderLine): boolean {
  return line.voided ? line.isVoidUnacknowledged : line.status !== "served";
}

/** The statuses that `line` can still advance to, nearest first. */
export function listNextStatuses(line: OrderLine): Exclude<LineStatus, "pending">[] {
  const [, ...laterStatuses] = LINE_STATUSES;
  return line.held || line.voided ? [] : laterStatuses.slice(LINE_STATUSES.indexOf(line.status));
}

export function needsManagerReview(tab: Tab | null, lines: readonly OrderLine[]): boolean {
  return tab?.needsReview || lines.some(({ reviewFlag }) => reviewFlag !== null);
}
