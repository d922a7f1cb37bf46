import type { Domain } from "@/core/common/domain";
import { hoursCollection } from "./models/hours.model";
import { priceRuleCollection } from "./models/price-rule.model";
import { promoCollection } from "./models/promo.model";
import { hoursQuery, priceRulesQuery } from "./queries/offer.queries";

export const offersDomain: Domain = {
  collections: [hoursCollection, priceRuleCollection, promoCollection],
  commands: [],
  sessionQueries: [hoursQuery, priceRulesQuery],
};
