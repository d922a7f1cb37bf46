import { z } from "zod";
import type { Collection } from "@/core/common/collection";

const serialCounterSchema = z.object({ id: z.string(), lastNumber: z.int() });

/** One document per series and financial year. */
export const serialCounterCollection: Collection<z.infer<typeof serialCounterSchema>> = {
  name: "serialCounters",
  schema: serialCounterSchema,
  readPermission: null,
};
