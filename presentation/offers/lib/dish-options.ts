import type { Category } from "@/core/menu/models/category.model";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { Option } from "@/presentation/theme/components/field";

/** Labels each dish with its name, followed by its category if another dish has the same name. */
export function createDishOptions(
  items: readonly MenuItem[],
  categories: readonly Category[],
): Option<string>[] {
  const categoryNamesById = new Map(categories.map(({ id, name }) => [id, name]));
  const countsByName = new Map<string, number>();
  for (const { name } of items) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  return items.map(({ id, name, categoryId }) => ({
    value: id,
    label: countsByName.get(name) === 1 ? name : `${name} · ${categoryNamesById.get(categoryId) ?? ""}`,
  }));
}
