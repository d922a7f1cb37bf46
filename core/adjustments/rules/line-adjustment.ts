import type { AuditDetails } from "@/core/common/command";
import { reasonSchema } from "@/core/common/fields";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { getLineAmount, isLineBillable } from "@/core/orders/rules/tab-totals";
import { linePortionSchema } from "./line-portion";

/** The payload of a void or a comp. */
export const lineAdjustmentSchema = linePortionSchema.extend({ reason: reasonSchema });

export function canVoidLine(line: OrderLine): boolean {
  return line.isTabOpen && !line.voided && line.status !== "served";
}

export function canCompLine(line: OrderLine): boolean {
  return line.isTabOpen && isLineBillable(line);
}

export function getLineAuditDetails(line: OrderLine, reason: string): AuditDetails {
  const subject = `${line.tabLabel} · ${line.qty} × ${line.nameSnapshot}`;
  return { subject, reason, amount: getLineAmount(line) };
}
