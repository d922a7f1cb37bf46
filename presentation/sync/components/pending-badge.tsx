import type { ReactElement } from "react";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useIsOnline } from "../hooks/use-is-online";

/** Marks a row whose id is in a query's `pendingIds`. */
export function PendingBadge(): ReactElement {
  return <StatusBadge status={useIsOnline() ? "sending" : "queued"} />;
}
