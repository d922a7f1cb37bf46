import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import { suggestDishProcedure } from "@/core/menu/procedures/photo.procedures";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import { readQuery } from "../store/read-query";

export const SUGGESTION_RATE_LIMIT: RateLimit = {
  name: "suggestDish",
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
};

const suggestDishHandler = defineHandler(
  suggestDishProcedure,
  async (services, { image }, { restaurantId }) => {
    if (!services.dishSuggester) throw new RejectionError("photo.notConfigured");
    await consumeRateLimit(services, SUGGESTION_RATE_LIMIT, restaurantId);
    const categoryNames = (await readQuery(services, restaurantId, categoriesQuery)).map(({ name }) => name);
    return services.dishSuggester.suggestDish(image, categoryNames);
  },
);

export const photoHandlers: ProcedureHandler[] = [suggestDishHandler];
