import { z } from "zod";
import type { Collection } from "@/core/common/collection";

const menuIndexSchema = z.object({
  id: z.string(),
  entries: z.array(z.object({ key: z.string(), itemId: z.string() })),
});

/**
 * One document that lists every dish. Its precondition guards the dish limit and the uniqueness of names,
 * and it lets a command find a dish by name without reading the menu.
 */
export const menuIndexCollection: Collection<z.infer<typeof menuIndexSchema>> = {
  name: "menuIndex",
  schema: menuIndexSchema,
  readPermission: null,
};
