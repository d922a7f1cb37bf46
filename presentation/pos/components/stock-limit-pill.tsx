import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill } from "@/presentation/theme/components/status-pill";

/** Renders once `qty` has reached the `portionLimit` that stock allows. */
export function StockLimitPill({
  qty,
  portionLimit,
}: {
  qty: number;
  portionLimit: number;
}): ReactElement | null {
  const { t } = useTranslation("pos");
  if (qty < portionLimit) return null;
  return (
    <StatusPill
      tone={qty > portionLimit ? "danger" : "warning"}
      icon="alert-circle-outline"
      label={portionLimit === 0 ? t("draft.stockUsed") : t("draft.stockLimit", { count: portionLimit })}
    />
  );
}
