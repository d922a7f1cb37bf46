import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { returnedLineCollection } from "../models/returned-line.model";

export const dismissReturnedLineCommand = defineCommand({
  type: "pos.dismissReturnedLine",
  schema: z.strictObject({ id: idSchema }),
  permission: "orders.take",
  canQueueOffline: true,
  execute(transaction, { id }): void {
    transaction.delete(returnedLineCollection, id);
  },
});
