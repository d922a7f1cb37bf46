import type { Shift } from "@/core/ledger/models/shift.model";
import { currentShiftQuery } from "@/core/ledger/queries/shift.queries";
import type { LiveResult } from "@/core/sync/live-queries";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";

export function useCurrentShift(): { shift: Shift | null; status: LiveResult["status"] } {
  const { documents, status } = useLiveQuery(currentShiftQuery);
  return { shift: documents[0] ?? null, status };
}
