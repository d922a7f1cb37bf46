import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { PrintKotButton } from "@/presentation/printing/components/print-kot-button";
import { useSession } from "@/presentation/sync/context/session-context";
import { Notice } from "@/presentation/theme/components/notice";
import { selectQueuedTicketLines } from "../lib/queued-tickets";

export function QueuedTicketsNotice({ lines }: { lines: readonly OrderLine[] }): ReactElement | null {
  const { t } = useTranslation("orders");
  const { entries } = useStore(useSession().outbox.store);
  const queuedLines = selectQueuedTicketLines(lines, entries);
  if (queuedLines.length === 0) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={t("lines.notInKitchen")}>
      <PrintKotButton lines={queuedLines} />
    </Notice>
  );
}
