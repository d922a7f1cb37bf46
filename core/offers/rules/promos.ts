import type { Promo } from "../models/promo.model";

/** `localDate` is `YYYY-MM-DD` in the restaurant's timezone. Both ends of the range are inclusive. */
export function isPromoActive(promo: Promo, localDate: string): boolean {
  return promo.from <= localDate && localDate <= promo.to;
}
