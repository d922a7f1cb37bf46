import { sortBy } from "es-toolkit";
import { hasPermission } from "@/core/common/permissions";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Staff } from "@/core/staff/models/staff.model";
import type { PushAlert } from "../models/push-service";
import { getSendEventId } from "./line-events";
import { includesStation } from "./stations";

const MAX_SUMMARY_LINES = 4;

function isLineRelevant(line: OrderLine, staff: Staff): boolean {
  if (staff.role === "kitchen") return includesStation(staff.stations, line.station);
  return hasPermission(staff.role, "kitchen.operate") || line.waiterId === staff.id;
}

/**
 * Builds the alert that `staff` gets for the lines of one send, or `null` if it does not concern them.
 * Cooks get their stations, waiters and captains their own tabs, and owners and managers every order.
 */
export function buildOrderAlert(sentLines: readonly OrderLine[], staff: Staff): PushAlert | null {
  const lines = sortBy(sentLines, ["sortIndex"]).filter((line) => isLineRelevant(line, staff));
  const [firstLine] = lines;
  if (!firstLine || !staff.active) return null;
  const dishes = lines.slice(0, MAX_SUMMARY_LINES).map(({ qty, nameSnapshot }) => `${qty} × ${nameSnapshot}`);
  const summary = dishes.join(", ") + (lines.length > MAX_SUMMARY_LINES ? ", …" : "");
  const { tabId, tabType, tabLabel } = firstLine;
  return { eventId: getSendEventId(firstLine), tabId, tabType, tabLabel, summary };
}
