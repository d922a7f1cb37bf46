import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { MAX_PROMOS, promoCollection } from "../models/promo.model";
import { promosQuery } from "../queries/offer.queries";

export const movePromoCommand = defineCommand({
  type: "offers.movePromo",
  schema: z.strictObject({ id: idSchema, toIndex: z.int().min(0).lt(MAX_PROMOS) }),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { id, toIndex }): void {
    const promos = transaction.query(promosQuery).filter((promo) => promo.id !== id);
    promos.splice(toIndex, 0, transaction.getOrReject(promoCollection, id));
    promos.forEach((promo, sortIndex) => {
      if (promo.sortIndex !== sortIndex) transaction.update(promoCollection, promo.id, { sortIndex });
    });
  },
});
