import { z } from "zod";
import type { Collection } from "@/core/common/collection";

const categorySchema = z.object({ id: z.string(), name: z.string(), sortIndex: z.int() });
export type Category = z.infer<typeof categorySchema>;

export const categoryCollection: Collection<Category> = {
  name: "categories",
  schema: categorySchema,
  readPermission: "orders.take",
};
