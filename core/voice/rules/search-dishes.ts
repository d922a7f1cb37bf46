import { normalizeName } from "@/core/common/text";

/** Indexes `dishes` and returns a search function. Blank text matches every dish, in the given order. */
export function createDishSearch<Dish extends { name: string }>(
  dishes: readonly Dish[],
): (text: string) => readonly Dish[] {
  const entries = dishes.map((dish) => ({ dish, name: normalizeName(dish.name) }));
  return (text) => {
    const terms = normalizeName(text).split(" ");
    return entries.filter(({ name }) => terms.every((term) => name.includes(term))).map(({ dish }) => dish);
  };
}
