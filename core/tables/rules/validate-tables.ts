import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Transaction } from "@/core/common/transaction";
import { tablesQuery } from "../queries/table.queries";

/** Checks the table count and label uniqueness. Call `serializeRestaurantEdit` with it. */
export function assertTablesAreValid(transaction: Transaction): void {
  const tables = transaction.query(tablesQuery);
  if (tables.length > LIMITS.tables) throw new RejectionError("tables.tooMany", { limit: LIMITS.tables });
  const seenLabels = new Set<string>();
  for (const { label } of tables) {
    if (seenLabels.has(normalizeName(label))) throw new RejectionError("tables.duplicateLabel", { label });
    seenLabels.add(normalizeName(label));
  }
}
