import type { CommandType } from "@/core/common/command";
import { HISTORY_PAGE_SIZE, type HistoryQuery } from "@/core/common/paging";
import type { Filter } from "@/core/common/query";
import { receiptCollection, type Receipt } from "@/core/common/receipt";

/** Audited receipts, optionally limited to command `types` and to those committed before `endTime`. */
export function getActivityQuery(
  types: readonly CommandType[] | null,
  endTime: number | null,
): HistoryQuery<Receipt> {
  const where: Filter<keyof Receipt>[] = [["isAudited", "==", true]];
  if (types !== null) where.push(["type", "in", types]);
  if (endTime !== null) where.push(["committedAt", "<", endTime]);
  return { collection: receiptCollection, where, orderBy: ["committedAt", "desc"], limit: HISTORY_PAGE_SIZE };
}
