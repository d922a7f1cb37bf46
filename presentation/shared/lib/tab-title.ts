import type { Tab } from "@/core/orders/models/tab.model";
import { isTableCode } from "@/core/tables/rules/table-code";
import { i18n } from "@/helpers/i18n";

/** `Table 4`, `Takeaway · Ravi`, or a delivery order's label. */
export function formatTabTitle(type: Tab["type"], label: string): string {
  if (type === "takeaway") return i18n.t("tabTitle.takeaway", { label });
  return type === "dineIn" ? formatTableTitle(label) : label;
}

/** A short code such as `4` or `T12` gets the word "Table". A name such as `Patio 2` stands alone. */
export function formatTableTitle(label: string): string {
  return isTableCode(label) ? i18n.t("tabTitle.table", { label }) : label;
}
