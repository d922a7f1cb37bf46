import { z } from "zod";
import { defineProcedure } from "@/core/common/procedure";
import { purchaseSchema } from "../models/billing";

/** Grants the caller the plan of a purchase that the store confirms. Repeating it is harmless. */
export const verifyPurchaseProcedure = defineProcedure({
  name: "billing.verifyPurchase",
  access: "signedIn",
  input: purchaseSchema,
  output: z.null(),
});
