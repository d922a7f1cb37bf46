import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

const deviceSchema = z.object({
  /** `<userId>_<deviceId>`, which is also the sender id of that user's commands from that device. */
  id: z.string(),
  userId: z.string(),
  /** Empty after the user signs out. */
  pushToken: z.string(),
  sound: z.string(),
  registeredAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** Push registrations. A user writes their own directly, and only the server lists them. */
export const deviceCollection: Collection<Device> = {
  name: "devices",
  schema: deviceSchema,
  readPermission: null,
};
