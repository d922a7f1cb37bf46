import type { Table } from "@/core/tables/models/table.model";
import { i18n } from "@/helpers/i18n";

/** `4 seats · Terrace`. */
export function formatTableDetails({ seats, area }: Table): string {
  return [i18n.t("floor:table.seats", { count: seats }), area].filter(Boolean).join(" · ");
}
