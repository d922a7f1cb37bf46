import type { z } from "zod";
import { LIMITS } from "./limits";
import type { MessageKey } from "./message-keys";

export type RejectionCode = MessageKey<"rejections">;

export interface Rejection {
  code: RejectionCode;
  /** Interpolation values for the translated message. */
  params: Record<string, string | number>;
}

/** A deterministic failure. Any other error is treated as transient and retried. */
export class RejectionError extends Error {
  readonly rejection: Rejection;

  constructor(code: RejectionCode, params: Rejection["params"] = {}) {
    super(`Rejected with code ${code} and params ${JSON.stringify(params)}`);
    this.rejection = { code, params };
  }
}

const MAX_ISSUE_LENGTH = 200;

/** Parses untrusted `input`, or throws a `RejectionError` that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  if (JSON.stringify(input ?? null).length > LIMITS.payloadLength) {
    throw new RejectionError("common.payloadTooLarge");
  }
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new RejectionError("common.invalidInput", {
    field: issue?.path.join(".").slice(0, MAX_ISSUE_LENGTH) || "payload",
    cause: issue?.message.slice(0, MAX_ISSUE_LENGTH) ?? "",
  });
}
