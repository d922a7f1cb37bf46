import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { defineProcedure } from "@/core/common/procedure";
import { SECOND_MS } from "@/core/common/time";
import { imageSchema } from "@/core/images/models/image.model";
import { descriptionSchema } from "../models/dish-details.model";

/** How long the Function waits for the vision server. */
export const SUGGESTION_TIMEOUT_MS = 45 * SECOND_MS;

export const dishSuggestionSchema = z.object({
  name: nameSchema,
  category: nameSchema,
  description: descriptionSchema,
});
export type DishSuggestion = z.infer<typeof dishSuggestionSchema>;

export const suggestDishProcedure = defineProcedure({
  name: "photo.suggestDish",
  access: "menu.manage",
  input: z.strictObject({ image: imageSchema.strict() }),
  output: dishSuggestionSchema,
  timeoutMs: SUGGESTION_TIMEOUT_MS + 15 * SECOND_MS,
});
