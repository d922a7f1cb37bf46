import { use, useCallback } from "react";
import type { Procedure } from "@/core/common/procedure";
import { callProcedure } from "@/core/sync/call-procedure";
import { useServices } from "../context/app-context";
import { RestaurantClientContext } from "../context/restaurant-context";

/** Returns a function that calls `procedure` for the current restaurant and throws `RejectionError`. */
export function useProcedure<Input, Output>(
  procedure: Procedure<Input, Output>,
): (input: Input) => Promise<Output> {
  const { backend } = useServices();
  const restaurantId = use(RestaurantClientContext)?.restaurantId ?? null;
  return useCallback(
    (input) => callProcedure(backend, procedure, input, restaurantId),
    [backend, procedure, restaurantId],
  );
}
