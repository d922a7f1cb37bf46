import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill, type StatusPillProps } from "@/presentation/theme/components/status-pill";

/** The one mapping from a status to its icon and tone. Its word is `common:status.<status>`. */
export const STATUS_APPEARANCE = {
  pending: { icon: "time-outline", tone: "warning" },
  preparing: { icon: "flame-outline", tone: "info" },
  ready: { icon: "notifications-outline", tone: "success" },
  served: { icon: "checkmark-done-outline", tone: "neutral" },
  held: { icon: "pause-outline", tone: "neutral" },
  voided: { icon: "close-circle-outline", tone: "danger" },
  comped: { icon: "gift-outline", tone: "neutral" },
  unpaid: { icon: "wallet-outline", tone: "warning" },
  partPaid: { icon: "pie-chart-outline", tone: "info" },
  paid: { icon: "checkmark-circle-outline", tone: "success" },
  free: { icon: "ellipse-outline", tone: "neutral" },
  open: { icon: "restaurant-outline", tone: "info" },
  billRequested: { icon: "receipt-outline", tone: "warning" },
  needsReview: { icon: "flag-outline", tone: "danger" },
  sending: { icon: "cloud-upload-outline", tone: "neutral" },
  queued: { icon: "cloud-offline-outline", tone: "warning" },
} as const satisfies Record<string, Omit<StatusPillProps, "label">>;

export type Status = keyof typeof STATUS_APPEARANCE;

export const StatusBadge = memo(function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`status.${status}`)} {...STATUS_APPEARANCE[status]} />;
});
