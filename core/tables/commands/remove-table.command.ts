import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { tableCollection } from "../models/table.model";

export const removeTableCommand = defineCommand({
  type: "tables.removeTable",
  schema: z.strictObject({ id: idSchema }),
  permission: "tables.manage",
  canQueueOffline: false,
  execute(transaction, { id }): void {
    if (transaction.getOrReject(tableCollection, id).currentTabId)
      throw new RejectionError("tables.occupied");
    transaction.delete(tableCollection, id);
  },
});
