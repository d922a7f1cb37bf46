import { randomBytes, randomInt } from "node:crypto";
import { Timestamp, type DocumentReference } from "firebase-admin/firestore";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@/core/auth/procedures/auth.procedures";
import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import { computeSha256 } from "../security/hash";
import type { FunctionServices } from "../services";
import { updateDocument } from "../store/update-document";

const MAX_FAILED_ATTEMPTS = 5;

interface SignInCodeRecord {
  salt: string;
  codeHash: string;
  failedAttemptCount: number;
  isUsed: boolean;
  /** A Firestore TTL policy deletes the record afterwards. */
  expiresAt: Timestamp;
}

function getCodeReference(services: FunctionServices, email: string): DocumentReference {
  return services.firestore.collection("signInCodes").doc(computeSha256(email));
}

/** Returns a new code for `email`. It replaces any earlier one. */
export async function issueSignInCode(services: FunctionServices, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const salt = randomBytes(16).toString("hex");
  await updateDocument<SignInCodeRecord>(getCodeReference(services, email), () => ({
    salt,
    codeHash: computeSha256(salt + code),
    failedAttemptCount: 0,
    isUsed: false,
    expiresAt: Timestamp.fromMillis(services.clock.getTime() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  }));
  return code;
}

/** Every attempt is committed before it is answered, so parallel attempts count against the same limit. */
export async function redeemSignInCode(
  services: FunctionServices,
  email: string,
  code: string,
): Promise<void> {
  const record = await updateDocument<SignInCodeRecord>(getCodeReference(services, email), (current) => {
    if (!current || current.isUsed || current.expiresAt.toMillis() <= services.clock.getTime()) {
      throw new RejectionError("auth.codeExpired");
    }
    if (current.failedAttemptCount >= MAX_FAILED_ATTEMPTS) throw new RejectionError("auth.tooManyAttempts");
    const isCorrect = computeSha256(current.salt + code) === current.codeHash;
    return isCorrect
      ? { ...current, isUsed: true }
      : { ...current, failedAttemptCount: current.failedAttemptCount + 1 };
  });
  if (record.isUsed) return;
  throw new RejectionError(
    record.failedAttemptCount < MAX_FAILED_ATTEMPTS ? "auth.wrongCode" : "auth.tooManyAttempts",
  );
}
