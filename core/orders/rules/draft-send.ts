import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import type { LineRequest } from "../models/line-request.model";
import { refreshDraftLine } from "./draft";
import { findReturnCause } from "./line-request";

/** Returns `line` as a send at `now` would carry it. Once open, a line added while closed counts as added at `now`. */
export function getLineToSend(
  line: LineRequest,
  now: number,
  isOpenAt: (timestamp: number) => boolean,
): LineRequest {
  return !isOpenAt(line.addedAt) && isOpenAt(now) ? { ...line, addedAt: now } : refreshDraftLine(line, now);
}

/** Returns the rejection that a send gets when none of `lines` is available, or `null` if one is. */
export function findSendRejection(
  transaction: Transaction,
  lines: readonly LineRequest[],
): RejectionError | null {
  let firstRejection: RejectionError | null = null;
  for (const line of lines) {
    const cause = findReturnCause(transaction, line);
    if (cause === null) return null;
    firstRejection ??= new RejectionError(`pos.${cause}`, { name: line.name });
  }
  return firstRejection;
}
