import { MINUTE_MS } from "@/core/common/time";
import type { DeliveryLink } from "../models/delivery-link.model";

const STALE_AFTER_MS = 5 * MINUTE_MS;

export type LinkStatus = "notConnected" | "paused" | "failing" | "stale" | "connected";

export function getLinkStatus(link: DeliveryLink | undefined, now: number): LinkStatus {
  if (!link) return "notConnected";
  if (!link.enabled) return "paused";
  if (link.lastError) return "failing";
  return link.lastPolledAt !== null && now - link.lastPolledAt > STALE_AFTER_MS ? "stale" : "connected";
}
