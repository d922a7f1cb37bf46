import { withTimeout } from "es-toolkit";
import { unwrapOutcome, type Outcome } from "@/core/common/command";
import type { Procedure } from "@/core/common/procedure";
import { RejectionError } from "@/core/common/rejection";
import type { Backend } from "./backend";

const DEFAULT_TIMEOUT_MS = 20_000;

/** Throws `RejectionError`, with the code `common.unreachable` if the server did not answer. */
export async function callProcedure<Input, Output>(
  backend: Backend,
  procedure: Procedure<Input, Output>,
  input: NoInfer<Input>,
  restaurantId: string | null = null,
): Promise<Output> {
  let outcome: Outcome;
  try {
    const request = { name: procedure.name, restaurantId, input };
    outcome = await withTimeout(
      () => backend.callProcedure(request),
      procedure.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    );
  } catch {
    throw new RejectionError("common.unreachable");
  }
  return procedure.output.parse(unwrapOutcome(outcome));
}
