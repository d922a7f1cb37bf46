import { defineCommand } from "@/core/common/command";
import { idSchema, nameSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { imageInputSchema } from "@/core/images/models/image.model";
import { replaceImage } from "@/core/images/rules/replace-image";
import { dateRangeSchema, isDateRangeOrdered } from "@/core/common/date-range";
import { MAX_PROMOS, promoCollection } from "../models/promo.model";
import { promosQuery } from "../queries/offer.queries";

/** Replaces a promo at its current index, or appends a new one. */
export const savePromoCommand = defineCommand({
  type: "offers.savePromo",
  schema: dateRangeSchema
    .extend({ id: idSchema, title: nameSchema, image: imageInputSchema })
    .refine(isDateRangeOrdered),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { image, ...details }): void {
    const promos = transaction.query(promosQuery);
    const storedPromo = promos.find(({ id }) => id === details.id);
    if (!storedPromo && promos.length >= MAX_PROMOS) {
      throw new RejectionError("offers.tooManyPromos", { limit: MAX_PROMOS });
    }
    const imageId = replaceImage(transaction, storedPromo?.imageId ?? null, image);
    if (!imageId) throw new RejectionError("offers.imageRequired");
    const sortIndex = storedPromo?.sortIndex ?? (promos.at(-1)?.sortIndex ?? -1) + 1;
    transaction.set(promoCollection, { ...details, imageId, sortIndex });
  },
});
