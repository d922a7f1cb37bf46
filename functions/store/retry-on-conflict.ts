import { GrpcStatus, type WriteBatch } from "firebase-admin/firestore";
import pRetry from "p-retry";

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];
const RETRY_OPTIONS = { retries: 30, minTimeout: 5, factor: 1.6, maxTimeout: 400, randomize: true };

class CommitConflictError extends Error {}

export interface PreparedBatch<Result> {
  /** `null` when there is nothing to write. */
  batch: WriteBatch | null;
  result: Result;
}

/**
 * Commits the batch of `prepareBatch`, and prepares it again after a failed precondition.
 * `hasIdCollision` is true once a `create` has found an existing document.
 */
export function commitWithRetry<Result>(
  prepareBatch: (hasIdCollision: boolean) => Promise<PreparedBatch<Result>>,
): Promise<Result> {
  let hasIdCollision = false;
  const attemptCommit = async (): Promise<Result> => {
    const { batch, result } = await prepareBatch(hasIdCollision);
    try {
      await batch?.commit();
    } catch (error) {
      const { code } = error as { code: GrpcStatus };
      hasIdCollision ||= code === GrpcStatus.ALREADY_EXISTS;
      throw CONFLICT_CODES.includes(code)
        ? new CommitConflictError(`Commit failed with gRPC status ${code}`)
        : error;
    }
    return result;
  };
  return pRetry(attemptCommit, {
    ...RETRY_OPTIONS,
    shouldRetry: ({ error }) => error instanceof CommitConflictError,
  });
}
