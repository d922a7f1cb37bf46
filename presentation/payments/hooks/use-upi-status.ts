import { skipToken, useQuery } from "@tanstack/react-query";
import type { UpiStatus } from "@/core/payments/models/upi-request.model";
import { checkUpiRequestProcedure } from "@/core/payments/procedures/upi.procedures";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";

const PENDING_POLL_INTERVAL_MS = 2000;
/** Used after an error, and for a failed or expired request, which can still become paid. */
const SLOW_POLL_INTERVAL_MS = 10_000;

/** Polls the server, which asks the provider, until the payment is paid. It is idle without `paymentId`. */
export function useUpiStatus(paymentId: string | undefined): { status: UpiStatus; error: Error | null } {
  const checkRequest = useProcedure(checkUpiRequestProcedure);
  const { data: status = "pending", error } = useQuery({
    queryKey: ["upiStatus", paymentId],
    queryFn: paymentId ? () => checkRequest({ paymentId }) : skipToken,
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => {
      if (state.data === "paid") return false;
      return state.data === "pending" && !state.error ? PENDING_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
    },
  });
  return { status, error };
}
