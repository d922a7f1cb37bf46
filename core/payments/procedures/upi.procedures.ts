import { z } from "zod";
import { amountSchema, idSchema, timestampSchema } from "@/core/common/fields";
import { defineProcedure } from "@/core/common/procedure";
import { splitIndexSchema } from "../models/split.model";
import { upiQrSchema, upiStatusSchema } from "../models/upi-request.model";

/** If a request for the same amount and part is still pending, it returns that one and its `paymentId`. */
export const createUpiRequestProcedure = defineProcedure({
  name: "upi.createRequest",
  access: "payments.take",
  input: z.strictObject({
    paymentId: idSchema.max(64),
    tabId: idSchema,
    amount: amountSchema.min(1),
    splitIndex: splitIndexSchema,
  }),
  output: z.object({ paymentId: z.string(), qr: upiQrSchema, expiresAt: timestampSchema }),
});
export type UpiRequestInput = z.infer<typeof createUpiRequestProcedure.input>;
export type CreatedUpiRequest = z.infer<typeof createUpiRequestProcedure.output>;

/** Asks the provider for the request's status, and records the payment if it is paid. */
export const checkUpiRequestProcedure = defineProcedure({
  name: "upi.checkRequest",
  access: "payments.take",
  input: z.strictObject({ paymentId: idSchema }),
  output: upiStatusSchema,
});
