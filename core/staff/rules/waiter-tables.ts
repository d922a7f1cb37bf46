import { without } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";

export function filterWaiterTables(tables: readonly Table[], waiterId: string): Table[] {
  return tables.filter(({ waiterIds }) => waiterIds.includes(waiterId));
}

/** Assigns the waiter to exactly `tableIds`. Other waiters' assignments stay. */
export function setWaiterTables(
  transaction: Transaction,
  waiterId: string,
  tableIds: readonly string[],
): void {
  const assignedIds = new Set(tableIds);
  for (const { id, waiterIds } of transaction.query(tablesQuery)) {
    const isAssigned = assignedIds.has(id);
    if (isAssigned === waiterIds.includes(waiterId)) continue;
    transaction.update(tableCollection, id, {
      waiterIds: isAssigned ? [...waiterIds, waiterId] : without(waiterIds, waiterId),
    });
  }
}
