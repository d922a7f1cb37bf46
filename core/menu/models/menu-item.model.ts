import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { modifierGroupSchema } from "./modifier.model";

export const dietSchema = z.enum(["veg", "nonVeg", "egg"]);
export type Diet = z.infer<typeof dietSchema>;

const pastPriceSchema = z.object({
  basePrice: z.int(),
  modifierGroups: z.array(modifierGroupSchema),
  /** Selects the price rules that target a category. `null` means the dish's current category. */
  categoryId: z.string().nullable().default(null),
  replacedAt: timestampSchema,
});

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
  /** Recently replaced prices, oldest first. They price the lines that were added before the change. */
  priceHistory: z.array(pastPriceSchema).default([]),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

export const menuItemCollection: Collection<MenuItem> = {
  name: "menuItems",
  schema: menuItemSchema,
  readPermission: "orders.take",
  syncsIncrementally: true,
};

/** Tombstones. They price a line that was consumed offline before its dish was deleted. */
export const deletedMenuItemCollection: Collection<MenuItem> = {
  name: "deletedMenuItems",
  schema: menuItemSchema,
  readPermission: null,
};
