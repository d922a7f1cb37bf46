import type { Outcome } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";

/** Returns `applied` or the rejection code. */
export function getOutcomeCode(outcome: Outcome): string {
  return outcome.status === "rejected" ? outcome.rejection.code : outcome.status;
}

/** Waits for concurrent calls that throw `RejectionError`, and returns their sorted outcome codes. */
export async function collectOutcomeCodes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  const codes = results.map((result) => {
    if (result.status === "fulfilled") return "applied";
    if (result.reason instanceof RejectionError) return result.reason.rejection.code;
    throw result.reason;
  });
  return codes.sort();
}
