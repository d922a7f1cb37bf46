import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CallKind, GuestCall } from "@/core/guests/models/guest-call.model";
import { openGuestCallsQuery } from "@/core/guests/queries/guest.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import type { IconName } from "@/presentation/theme/components/icon";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { useElapsedTime } from "@/presentation/shared/hooks/use-elapsed-time";

export const CALL_ICONS: Record<CallKind, IconName> = {
  waiter: "hand-left-outline",
  bill: "receipt-outline",
};

function CallPill({ call }: { call: GuestCall }): ReactElement {
  const { t } = useTranslation("guests");
  const waitingTime = useElapsedTime(call.createdAt);
  return (
    <StatusPill
      tone="danger"
      icon={CALL_ICONS[call.kind]}
      label={`${t(`calls.kind.${call.kind}`)} · ${waitingTime}`}
    />
  );
}

/** Only a table with an open call subscribes to the clock. */
export function GuestCallBadge({ tableId }: { tableId: string }): ReactElement {
  const calls = useDocuments(openGuestCallsQuery).filter((call) => call.tableId === tableId);
  return (
    <>
      {calls.map((call) => (
        <CallPill key={call.id} call={call} />
      ))}
    </>
  );
}
