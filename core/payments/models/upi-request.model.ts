import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

export const UPI_CURRENCY = "INR";

/** A provider returns either the text to encode or a finished image as a data URI. */
export const upiQrSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), value: z.string().min(1).max(700) }),
  z.object({ kind: z.literal("image"), value: z.string().startsWith("data:image/png;base64,").max(200_000) }),
]);
export type UpiQr = z.infer<typeof upiQrSchema>;

/** Only `paid` is final. */
export const upiStatusSchema = z.enum(["pending", "paid", "failed", "expired"]);
export type UpiStatus = z.infer<typeof upiStatusSchema>;

const upiRequestSchema = z.object({
  /** The id of the payment. */
  id: z.string(),
  reference: z.string(),
  /** `null` until the provider has responded. */
  qr: upiQrSchema.nullable(),
  expiresAt: timestampSchema,
  nextCheckAt: timestampSchema,
});
export type UpiRequest = z.infer<typeof upiRequestSchema>;

/** Provider requests that can still become paid. */
export const upiRequestCollection: Collection<UpiRequest> = {
  name: "upiRequests",
  schema: upiRequestSchema,
  readPermission: null,
};
