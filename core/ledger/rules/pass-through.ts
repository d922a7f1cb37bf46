import type { Tab } from "@/core/orders/models/tab.model";
import { getWriteOff } from "./write-off";

/** The part of a closed tab's collected money that belongs to a delivery platform. */
export function getCollectedPassThrough(tab: Tab): number {
  return Math.min(tab.passThroughAmount, tab.total - getWriteOff(tab));
}
