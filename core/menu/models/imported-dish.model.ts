import { z } from "zod";
import { amountSchema, nameSchema } from "@/core/common/fields";
import { descriptionSchema } from "./dish-details.model";
import { dietSchema } from "./menu-item.model";
import { modifierGroupsInputSchema } from "./modifier.model";

export const MAX_DISHES_PER_CHUNK = 200;

/** One dish of a spreadsheet. `null` means that the sheet gives no value, so an existing dish keeps its own. */
export const importedDishSchema = z.strictObject({
  name: nameSchema,
  category: nameSchema,
  basePrice: amountSchema,
  description: descriptionSchema.nullable(),
  station: nameSchema.nullable(),
  diet: dietSchema.nullable(),
  available: z.boolean().nullable(),
  modifierGroups: modifierGroupsInputSchema,
  /** The sheet prices portions, so its prices replace any portion group of an existing dish. */
  definesPortions: z.boolean(),
});
export type ImportedDish = z.infer<typeof importedDishSchema>;
