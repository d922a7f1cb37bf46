import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

export const PLATFORM_IDS = ["A", "B"] as const;
export const platformIdSchema = z.enum(PLATFORM_IDS);
export type PlatformId = z.infer<typeof platformIdSchema>;

export const MAX_ITEM_LINKS = 500;

const linkErrorSchema = z.enum([
  "notConfigured",
  "invalidCredentials",
  "unknownStore",
  "rateLimited",
  "unavailable",
  "timeout",
  "invalidResponse",
  "orderMissing",
  "importFailed",
]);
export type LinkError = z.infer<typeof linkErrorSchema>;

const deliveryLinkSchema = z.object({
  id: platformIdSchema,
  name: z.string(),
  storeId: z.string(),
  clientId: z.string(),
  enabled: z.boolean().default(true),
  lastPolledAt: timestampSchema.nullable().default(null),
  /** `null` if the last poll succeeded. */
  lastError: linkErrorSchema.nullable().default(null),
  /** The end of a running poll's lease, or of the platform's `Retry-After`. */
  pollBlockedUntil: timestampSchema.default(0),
  /** The dishes that a manager chose for item names that the menu lacks. */
  itemLinks: z.array(z.object({ name: z.string(), itemId: z.string() })).default([]),
});
export type DeliveryLink = z.infer<typeof deliveryLinkSchema>;

export const deliveryLinkCollection: Collection<DeliveryLink> = {
  name: "deliveryLinks",
  schema: deliveryLinkSchema,
  readPermission: "delivery.manage",
};

const deliverySecretSchema = z.object({ id: platformIdSchema, clientSecret: z.string() });

export const deliverySecretCollection: Collection<z.infer<typeof deliverySecretSchema>> = {
  name: "deliverySecrets",
  schema: deliverySecretSchema,
  readPermission: null,
};
