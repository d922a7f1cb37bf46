import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

const returnedLineSchema = z.object({
  /** The id of the line request. */
  id: z.string(),
  tabId: z.string(),
  tabLabel: z.string(),
  waiterId: z.string(),
  name: z.string(),
  qty: z.int(),
  cause: z.enum(["soldOut", "removedFromMenu", "optionsChanged"]),
  createdAt: timestampSchema,
});
export type ReturnedLine = z.infer<typeof returnedLineSchema>;

/** Requested lines that did not reach the kitchen. Each stays until floor staff dismiss it. */
export const returnedLineCollection: Collection<ReturnedLine> = {
  name: "returnedLines",
  schema: returnedLineSchema,
  readPermission: "orders.take",
};
