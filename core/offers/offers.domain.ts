import type { Domain } from "@/core/common/domain";
import { addClosedDatesCommand } from "./commands/add-closed-dates.command";
import { deletePriceRuleCommand } from "./commands/delete-price-rule.command";
import { deletePromoCommand } from "./commands/delete-promo.command";
import { movePromoCommand } from "./commands/move-promo.command";
import { removeClosedDatesCommand } from "./commands/remove-closed-dates.command";
import { savePriceRuleCommand } from "./commands/save-price-rule.command";
import { savePromoCommand } from "./commands/save-promo.command";
import { setWeeklyHoursCommand } from "./commands/set-weekly-hours.command";
import { hoursCollection } from "./models/hours.model";
import { priceRuleCollection } from "./models/price-rule.model";
import { promoCollection } from "./models/promo.model";

export const offersDomain: Domain = {
  collections: [hoursCollection, priceRuleCollection, promoCollection],
  commands: [
    savePriceRuleCommand,
    deletePriceRuleCommand,
    setWeeklyHoursCommand,
    addClosedDatesCommand,
    removeClosedDatesCommand,
    savePromoCommand,
    movePromoCommand,
    deletePromoCommand,
  ],
};
