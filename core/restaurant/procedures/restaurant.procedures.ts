import { z } from "zod";
import { idSchema, nameSchema } from "@/core/common/fields";
import { defineProcedure } from "@/core/common/procedure";
import { restaurantDetailsSchema } from "../models/restaurant.model";

/** The device generates `restaurantId`, which makes a retry idempotent. */
export const createRestaurantProcedure = defineProcedure({
  name: "restaurant.create",
  access: "signedIn",
  input: restaurantDetailsSchema.extend({ restaurantId: idSchema, ownerName: nameSchema }),
  output: z.null(),
});

export const deleteRestaurantProcedure = defineProcedure({
  name: "restaurant.delete",
  access: "restaurant.own",
  input: z.strictObject({ confirmationName: nameSchema }),
  output: z.null(),
});
