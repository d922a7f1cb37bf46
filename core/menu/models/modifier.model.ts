import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { idSchema, nameSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { normalizeName } from "@/core/common/text";

export const MAX_OPTIONS_PER_GROUP = 30;
export const MAX_GROUPS_PER_DISH = 10;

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

export function hasUniqueNames(entries: readonly { name: string }[]): boolean {
  return uniqBy(entries, ({ name }) => normalizeName(name)).length === entries.length;
}

/** The groups of one dish, as a command accepts them. A valid selection exists for each group. */
export const modifierGroupsInputSchema = z
  .array(
    modifierGroupSchema
      .refine(({ options }) => hasUniqueNames(options), "Option names must be unique")
      .refine(
        ({ min, max, options }) => min <= Math.min(max, options.length),
        "min must not exceed max or the option count",
      ),
  )
  .max(MAX_GROUPS_PER_DISH)
  .refine(hasUniqueNames, "Group names must be unique")
  .refine((groups) => uniqBy(groups, ({ id }) => id).length === groups.length, "Group ids must be unique");

/** What a device sends. It has no price, because the server resolves prices from the menu. */
export const modifierSelectionSchema = z.strictObject({ groupId: idSchema, optionName: nameSchema });
export type ModifierSelection = z.infer<typeof modifierSelectionSchema>;

/** What an order line stores. */
export const lineModifierSchema = z.object({ groupName: z.string(), name: z.string(), priceDelta: z.int() });
export type LineModifier = z.infer<typeof lineModifierSchema>;
