import type { CommandContext } from "@/core/common/command";
import { getMinorUnitsPerMajor } from "@/core/common/money";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import { tabCollection, type Tab } from "../models/tab.model";
import { updateTab } from "./update-tab";

type NewTabFields = Pick<Tab, "id" | "type" | "source" | "label"> & Partial<Tab>;

/** Creates a tab with the restaurant's current tax rate and rounding, assigned to the actor. */
export function createTab(transaction: Transaction, fields: NewTabFields, context: CommandContext): Tab {
  const restaurant = transaction.getOrReject(restaurantCollection, context.restaurantId);
  const tab = tabCollection.schema.parse({
    openedBy: context.actor.id,
    waiterId: context.actor.id,
    waiterName: context.actor.name,
    openedAt: context.issuedAt,
    taxPct: restaurant.taxPct,
    roundingUnit: restaurant.roundsTotals ? getMinorUnitsPerMajor(restaurant.currency) : 1,
    ...fields,
  });
  return transaction.create(tabCollection, tab);
}

/** Opens a tab on `table`. If the table has one, `fields.id` becomes a pointer to it, and that tab is returned. */
export function openTableTab(
  transaction: Transaction,
  table: Table,
  fields: Pick<Tab, "id" | "covers" | "source">,
  context: CommandContext,
): Tab {
  const tabFields: NewTabFields = { ...fields, type: "dineIn", label: table.label, tableId: table.id };
  if (table.currentTabId) {
    const currentTab = transaction.getOrReject(tabCollection, table.currentTabId);
    createTab(transaction, { ...tabFields, state: "merged", mergedIntoId: currentTab.id }, context);
    // The empty update makes this command conflict with a concurrent close or move of the current tab.
    transaction.update(tableCollection, table.id, {});
    return currentTab;
  }
  transaction.update(tableCollection, table.id, { state: "open", currentTabId: fields.id });
  return createTab(transaction, tabFields, context);
}

/** Opens a flagged tab with no table for lines that arrive after `endedTab` has ended. */
export function openLateLinesTab(transaction: Transaction, endedTab: Tab, context: CommandContext): Tab {
  const { type, source, label, customerName } = endedTab;
  const id = context.commandId;
  updateTab(transaction, endedTab.id, { lateLinesTabId: id });
  return createTab(transaction, { id, type, source, label, customerName, needsReview: true }, context);
}
