import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { modifierGroupSchema } from "./modifier.model";

export const dietSchema = z.enum(["veg", "nonVeg", "egg"]);
export type Diet = z.infer<typeof dietSchema>;

const menuItemSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  name: z.string(),
  description: z.string().default(""),
  basePrice: z.int(),
  station: z.string(),
  /** An id in the `images` collection. */
  imageId: z.string().nullable().default(null),
  diet: dietSchema.nullable().default(null),
  modifierGroups: z.array(modifierGroupSchema).default([]),
  available: z.boolean().default(true),
  /** True when stock, not a manager, set `available` to false. Restocking then sets it back. */
  isOutOfStock: z.boolean().default(false),
  stockItemId: z.string().nullable().default(null),
  /** Stock consumed per portion, in thousandths of the stock item's unit. */
  stockMilliPerUnit: z.int().default(0),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

export const menuItemCollection: Collection<MenuItem> = {
  name: "menuItems",
  schema: menuItemSchema,
  readPermission: "orders.take",
};
