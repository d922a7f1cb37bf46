import { z } from "zod";
import { emailSchema, idSchema, optionalNameSchema } from "@/core/common/fields";
import { roleSchema } from "@/core/common/permissions";
import { defineProcedure } from "@/core/common/procedure";

/** An empty `name` defaults to the local part of `email`. */
export const invitationSchema = z.strictObject({
  email: emailSchema,
  name: optionalNameSchema,
  role: roleSchema,
});

/** The device generates `invitationId`, which makes a retry idempotent. The invitee has access even if `isMailed` is false. */
export const inviteStaffProcedure = defineProcedure({
  name: "team.inviteStaff",
  access: "team.manage",
  input: invitationSchema.extend({ invitationId: idSchema.max(40) }),
  output: z.object({ isMailed: z.boolean() }),
});
