import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { defineProcedure } from "@/core/common/procedure";
import { MINUTE_MS } from "@/core/common/time";
import { platformIdSchema } from "../models/delivery-link.model";

const MAX_PLATFORM_NAME_LENGTH = 24;
const MAX_IDENTIFIER_LENGTH = 200;
const MAX_SECRET_LENGTH = 1000;

/** Printable ASCII with no space or comma, because a store id travels in a comma-separated HTTP header. */
const identifierSchema = z
  .string()
  .trim()
  .max(MAX_IDENTIFIER_LENGTH)
  .regex(/^[\x21-\x2b\x2d-\x7e]+$/);

export const storeDetailsSchema = z.strictObject({
  name: nameSchema.max(MAX_PLATFORM_NAME_LENGTH),
  storeId: identifierSchema,
  clientId: identifierSchema,
  /** An empty string keeps the stored secret. */
  clientSecret: z.string().trim().max(MAX_SECRET_LENGTH),
});
export type StoreDetails = z.infer<typeof storeDetailsSchema>;

const platformInputSchema = z.strictObject({ platform: platformIdSchema });

/** Creates or edits a link, after the platform has accepted the credentials. */
export const connectStoreProcedure = defineProcedure({
  name: "delivery.connectStore",
  access: "delivery.manage",
  input: storeDetailsSchema.extend(platformInputSchema.shape),
  output: z.null(),
  timeoutMs: MINUTE_MS,
});

export const disconnectStoreProcedure = defineProcedure({
  name: "delivery.disconnectStore",
  access: "delivery.manage",
  input: platformInputSchema,
  output: z.null(),
});

/** The link records the poll's outcome. */
export const pollNowProcedure = defineProcedure({
  name: "delivery.pollNow",
  access: "delivery.manage",
  input: platformInputSchema,
  output: z.null(),
  timeoutMs: MINUTE_MS,
});
