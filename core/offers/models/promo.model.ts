import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { localDateSchema } from "@/core/common/fields";

export const MAX_PROMOS = 20;

const promoSchema = z.object({
  id: z.string(),
  /** Also the image's alternative text. */
  title: z.string(),
  imageId: z.string(),
  sortIndex: z.int(),
  /** Both dates are inclusive. */
  from: localDateSchema,
  to: localDateSchema,
});
export type Promo = z.infer<typeof promoSchema>;

export const promoCollection: Collection<Promo> = {
  name: "promos",
  schema: promoSchema,
  readPermission: "offers.manage",
};
