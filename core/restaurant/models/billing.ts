import { z } from "zod";
import { idSchema } from "@/core/common/fields";

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export const purchaseSchema = z.strictObject({
  planId: idSchema,
  /** Opaque proof that the server verifies before it grants the plan. */
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The device's store. Its answers grant nothing until the server has verified them. */
export interface Billing {
  /** The active purchases that the device knows of. It shows no prompt. */
  getEntitlements(): Promise<Purchase[]>;
  /** Resolves with `null` if the user cancels. */
  purchase(planId: string): Promise<Purchase | null>;
  /** Asks the store for the active purchases of its signed-in customer. */
  restore(): Promise<Purchase[]>;
}
