import type { Tab } from "../models/tab.model";

export function getTabStatus({
  state,
  balance,
  paid,
}: Tab): "voided" | "unpaid" | "partPaid" | "open" | "paid" {
  if (state === "voided") return "voided";
  if (balance > 0) return paid > 0 ? "partPaid" : "unpaid";
  return state === "open" ? "open" : "paid";
}
