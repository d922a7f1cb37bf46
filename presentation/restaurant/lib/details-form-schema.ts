import { restaurantDetailsSchema } from "@/core/restaurant/models/restaurant.model";
import { createNumberTextSchema } from "@/presentation/shared/forms/text-schemas";

export const detailsFormSchema = restaurantDetailsSchema.extend({
  taxPct: createNumberTextSchema(3)
    .transform((thousandths) => thousandths / 1000)
    .pipe(restaurantDetailsSchema.shape.taxPct),
});
