import { z } from "zod";
import { emailSchema, idSchema, timestampSchema } from "@/core/common/fields";
import { defineProcedure } from "@/core/common/procedure";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const requestCodeProcedure = defineProcedure({
  name: "auth.requestCode",
  access: "public",
  input: z.strictObject({ email: emailSchema }),
  output: z.null(),
});

export const verifyCodeProcedure = defineProcedure({
  name: "auth.verifyCode",
  access: "public",
  input: z.strictObject({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) }),
  output: z.object({ customToken: z.string() }),
});

/** Recomputes the caller's claims and account. A non-null `restaurantId` becomes the current restaurant. */
export const syncAccountProcedure = defineProcedure({
  name: "auth.syncAccount",
  access: "signedIn",
  input: z.strictObject({ restaurantId: idSchema.nullable() }),
  output: z.null(),
});

export const deleteAccountProcedure = defineProcedure({
  name: "auth.deleteAccount",
  access: "signedIn",
  input: z.strictObject({}),
  output: z.null(),
});

/** The same bound as in `firestore.rules`. */
const MAX_PUSH_TOKEN_LENGTH = 4096;

/**
 * Clears the token of a device registration that was written at or before `requestedAt`. It is public because
 * a device calls it after signing out; `pushToken`, which no other client can read, authorizes the call.
 */
export const revokePushTokenProcedure = defineProcedure({
  name: "auth.revokePushToken",
  access: "public",
  input: z.strictObject({
    restaurantId: idSchema,
    userId: idSchema,
    deviceId: idSchema,
    pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH),
    requestedAt: timestampSchema,
  }),
  output: z.null(),
});
