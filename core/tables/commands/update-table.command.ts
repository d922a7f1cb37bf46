import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { tableCollection, tableDetailsSchema } from "../models/table.model";
import { assertTablesAreValid } from "../rules/validate-tables";

export const updateTableCommand = defineCommand({
  type: "tables.updateTable",
  schema: tableDetailsSchema.extend({ id: idSchema }),
  permission: "tables.manage",
  canQueueOffline: false,
  execute(transaction, { id, ...details }, { restaurantId }): void {
    const table = transaction.getOrReject(tableCollection, id);
    // An open tab and its tickets carry the label.
    if (table.currentTabId && details.label !== table.label) throw new RejectionError("tables.occupied");
    transaction.update(tableCollection, id, details);
    serializeRestaurantEdit(transaction, restaurantId);
    assertTablesAreValid(transaction);
  },
});
