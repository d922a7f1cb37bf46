import { z } from "zod";
import { idSchema, nameSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";

const MAX_OPTIONS_PER_GROUP = 30;

const modifierOptionSchema = z.strictObject({
  name: nameSchema,
  priceDelta: z.int().min(-LIMITS.amount).max(LIMITS.amount),
});

export const modifierGroupSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  required: z.boolean(),
  min: z.int().min(0).max(MAX_OPTIONS_PER_GROUP),
  max: z.int().min(1).max(MAX_OPTIONS_PER_GROUP),
  options: z.array(modifierOptionSchema).min(1).max(MAX_OPTIONS_PER_GROUP),
});
export type ModifierGroup = z.infer<typeof modifierGroupSchema>;

/** What a device sends. It has no price, because the server resolves prices from the menu. */
export const modifierSelectionSchema = z.strictObject({ groupId: idSchema, optionName: nameSchema });
export type ModifierSelection = z.infer<typeof modifierSelectionSchema>;

/** What an order line stores. */
export const lineModifierSchema = z.object({ groupName: z.string(), name: z.string(), priceDelta: z.int() });
export type LineModifier = z.infer<typeof lineModifierSchema>;
