import { createHash } from "node:crypto";
import { countBy, groupBy, pick, sortBy } from "es-toolkit";
import { getNaturalSortKey } from "@/core/common/text";
import { getBusinessDate, getLocalTime, LOCAL_DATE_FORMAT } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { qrSettingsQuery } from "@/core/guests/queries/guest.queries";
import { getQrSettings } from "@/core/guests/rules/guest-link";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import type { Hours } from "@/core/offers/models/hours.model";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import type { Promo } from "@/core/offers/models/promo.model";
import { hoursQuery, priceRulesQuery, promosQuery } from "@/core/offers/queries/offer.queries";
import { isOpenAt } from "@/core/offers/rules/opening-hours";
import { getActiveRules } from "@/core/offers/rules/pricing";
import { isPromoActive } from "@/core/offers/rules/promos";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { computeSha256 } from "../security/hash";

const DISH_KEY_LENGTH = 4;
const VERSION_LENGTH = 16;

export interface GuestDish extends MenuItem {
  /** Identifies the dish on the page. Random ids do not compress, and 500 of them would add 8 kB. */
  key: string;
}

/** What a restaurant offers at one moment. It holds available dishes only. */
export interface GuestMenu {
  restaurant: Pick<Restaurant, "id" | "name" | "currency" | "taxPct">;
  logoImageId: string | null;
  localDate: string;
  hours: Hours | null;
  isOpen: boolean;
  promos: Promo[];
  activeRules: PriceRule[];
  sections: { name: string; dishes: GuestDish[] }[];
  /** A hash of the other fields. An open page reloads its content when this changes. */
  version: string;
}

/** A key is a short hash of the id, so it survives menu edits. Dishes whose hashes collide use their ids. */
function assignDishKeys(items: readonly MenuItem[]): GuestDish[] {
  const dishes = items.map((item) => ({
    ...item,
    key: createHash("sha256").update(item.id).digest("base64url").slice(0, DISH_KEY_LENGTH),
  }));
  const countsByKey = countBy(dishes, ({ key }) => key);
  return dishes.map((dish) => (countsByKey[dish.key] === 1 ? dish : { ...dish, key: dish.id }));
}

function buildSections(transaction: Transaction, items: readonly MenuItem[]): GuestMenu["sections"] {
  const availableDishes = assignDishKeys(items).filter(({ available }) => available);
  const sortedDishes = sortBy(availableDishes, [({ name }) => getNaturalSortKey(name), "id"]);
  const dishesByCategoryId = groupBy(sortedDishes, ({ categoryId }) => categoryId);
  return transaction
    .query(categoriesQuery)
    .map(({ id, name }) => ({ name, dishes: dishesByCategoryId[id] ?? [] }))
    .filter(({ dishes }) => dishes.length > 0);
}

export function buildGuestMenu(
  transaction: Transaction,
  restaurantId: string,
  items: readonly MenuItem[],
  now: number,
): GuestMenu {
  transaction.prefetch([
    getRestaurantQuery(restaurantId),
    qrSettingsQuery,
    categoriesQuery,
    hoursQuery,
    priceRulesQuery,
    promosQuery,
  ]);
  const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
  const localTime = getLocalTime(now, restaurant.timezone);
  const businessDate = getBusinessDate(now, restaurant);
  const [hours = null] = transaction.query(hoursQuery);
  const content = {
    restaurant: pick(restaurant, ["id", "name", "currency", "taxPct"]),
    logoImageId: getQrSettings(transaction).logoImageId,
    localDate: localTime.format(LOCAL_DATE_FORMAT),
    hours,
    isOpen: isOpenAt(hours, localTime),
    promos: transaction.query(promosQuery).filter((promo) => isPromoActive(promo, businessDate)),
    activeRules: getActiveRules(transaction.query(priceRulesQuery), localTime),
    sections: buildSections(transaction, items),
  };
  return { ...content, version: computeSha256(JSON.stringify(content)).slice(0, VERSION_LENGTH) };
}

export function findDish(menu: GuestMenu, key: string): GuestDish | undefined {
  return menu.sections.flatMap(({ dishes }) => dishes).find((dish) => dish.key === key);
}
