import { z } from "zod";
import { amountSchema, idSchema, nameSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { imageInputSchema } from "@/core/images/models/image.model";
import { dietSchema } from "./menu-item.model";
import { modifierGroupsInputSchema } from "./modifier.model";
import { stockQuantitySchema } from "./stock-item.model";

export const descriptionSchema = z.string().trim().max(LIMITS.descriptionLength);

export const categoryInputSchema = z.strictObject({ id: idSchema, name: nameSchema });
export type CategoryInput = z.infer<typeof categoryInputSchema>;

/** What the dish form edits. It omits availability, so a save cannot undo a concurrent sold-out. */
export const dishDetailsSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  description: descriptionSchema,
  basePrice: amountSchema,
  /** Created if no category has this id or name. */
  category: categoryInputSchema,
  station: nameSchema,
  diet: dietSchema.nullable(),
  image: imageInputSchema,
  modifierGroups: modifierGroupsInputSchema,
  stockLink: z
    .strictObject({ stockItemId: idSchema, stockMilliPerUnit: stockQuantitySchema.min(1) })
    .nullable(),
});
export type DishDetails = z.infer<typeof dishDetailsSchema>;
