import { z } from "zod";
import type { Collection } from "./collection";
import type { Outcome } from "./command";
import { timestampSchema } from "./fields";

const receiptSchema = z.object({
  /** The command's id. */
  id: z.string(),
  type: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  /** `null` for a command that the server issued. */
  sender: z.object({ senderId: z.string(), sequence: z.int() }).nullable(),
  issuedAt: timestampSchema,
  committedAt: timestampSchema,
  isLate: z.boolean(),
  outcome: z.custom<Outcome>(),
  isAudited: z.boolean(),
  audit: z
    .object({ subject: z.string(), reason: z.string().nullable(), amount: z.int().nullable() })
    .nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The idempotency record of each command. Audited receipts form the activity log. */
export const receiptCollection: Collection<Receipt> = {
  name: "receipts",
  schema: receiptSchema,
  readPermission: "reports.view",
};
