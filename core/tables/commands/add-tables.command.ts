import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { qrTokenSchema, tableCollection, tableDetailsSchema } from "../models/table.model";
import { assertTablesAreValid } from "../rules/validate-tables";

const newTableSchema = tableDetailsSchema.extend({ id: idSchema, qrToken: qrTokenSchema });

export const addTablesCommand = defineCommand({
  type: "tables.addTables",
  schema: z.strictObject({ tables: z.array(newTableSchema).min(1).max(LIMITS.tables) }),
  permission: "tables.manage",
  canQueueOffline: false,
  execute(transaction, { tables }, { restaurantId }): void {
    for (const table of tables) transaction.create(tableCollection, tableCollection.schema.parse(table));
    serializeRestaurantEdit(transaction, restaurantId);
    assertTablesAreValid(transaction);
  },
});
