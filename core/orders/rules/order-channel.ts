import type { Tab } from "../models/tab.model";

/** The five sources that the Orders inbox and the reports distinguish. */
export const ORDER_CHANNELS = ["dineIn", "takeaway", "qr", "deliveryA", "deliveryB"] as const;
export type OrderChannel = (typeof ORDER_CHANNELS)[number];

export function getOrderChannel({ source, type }: Pick<Tab, "source" | "type">): OrderChannel {
  if (source !== "pos") return source;
  return type === "dineIn" ? "dineIn" : "takeaway";
}
