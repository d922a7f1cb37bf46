import { SINGLETON_ID } from "@/core/common/collection";
import { createDocumentQuery, createQuery } from "@/core/common/query";
import { hoursCollection } from "../models/hours.model";
import { priceRuleCollection } from "../models/price-rule.model";
import { promoCollection } from "../models/promo.model";

export const priceRulesQuery = createQuery(priceRuleCollection, { storageKey: "priceRules" });
export const hoursQuery = createDocumentQuery(hoursCollection, SINGLETON_ID, "hours");
export const promosQuery = createQuery(promoCollection, {
  orderBy: ["sortIndex", "asc"],
  storageKey: "promos",
});
