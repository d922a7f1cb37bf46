import { Timestamp } from "firebase-admin/firestore";
import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import type { FunctionServices } from "../services";
import { updateDocument } from "../store/update-document";
import { computeSha256 } from "./hash";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitRecord {
  count: number;
  /** The end of the window. A Firestore TTL policy deletes the record afterwards. */
  expiresAt: Timestamp;
}

/** Counts one request by `subject` in a fixed window. Rejects with `common.rateLimited` past `limit.maxCount`. */
export async function consumeRateLimit(
  services: FunctionServices,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = services.firestore
    .collection("rateLimits")
    .doc(computeSha256(`${limit.name}:${subject}`));
  const now = services.clock.getTime();
  await updateDocument<RateLimitRecord>(reference, (record) => {
    const remainingMs = (record?.expiresAt.toMillis() ?? 0) - now;
    if (!record || remainingMs <= 0)
      return { count: 1, expiresAt: Timestamp.fromMillis(now + limit.windowMs) };
    if (record.count < limit.maxCount) return { ...record, count: record.count + 1 };
    throw new RejectionError("common.rateLimited", { minutes: Math.ceil(remainingMs / MINUTE_MS) });
  });
}
