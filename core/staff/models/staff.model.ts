import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { roleSchema } from "@/core/common/permissions";

const staffSchema = z.object({
  /** The Firebase Auth user id. */
  id: z.string(),
  restaurantId: z.string(),
  name: z.string(),
  role: roleSchema,
  stations: z.array(z.string()),
  active: z.boolean(),
  /** Set when deactivation or a role change removes `payments.take`. Their queued payments are then held. */
  hasLostPaymentAccess: z.boolean().default(false),
});
export type Staff = z.infer<typeof staffSchema>;

/** The roster, which all staff read. */
export const staffCollection: Collection<Staff> = {
  name: "staff",
  schema: staffSchema,
  readPermission: "restaurant.view",
};

const staffContactSchema = z.object({ id: z.string(), email: z.string() });
export type StaffContact = z.infer<typeof staffContactSchema>;

/** Separate from the roster because security rules cannot hide a field. */
export const staffContactCollection: Collection<StaffContact> = {
  name: "staffContacts",
  schema: staffContactSchema,
  readPermission: "team.manage",
};
