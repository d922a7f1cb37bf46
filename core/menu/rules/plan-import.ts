import { compact, isEqual, uniqBy } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import { MAX_DISHES_PER_CHUNK, type ImportedDish } from "../models/imported-dish.model";
import type { MenuItem } from "../models/menu-item.model";
import type { Menu } from "../models/menu.model";
import { assertCategoryCount } from "./categories";
import { assertDishCount } from "./menu-index";
import { mergeImportedDish } from "./merge-imported-dish";
import { appendStations } from "./stations";
import { isManuallyEnabled } from "./stock";

const COMPARED_FIELDS = [
  "basePrice",
  "description",
  "station",
  "diet",
  "available",
  "modifierGroups",
] as const;
type ComparedField = (typeof COMPARED_FIELDS)[number];
const MAX_CHUNK_LENGTH = LIMITS.payloadLength / 2;

export interface PlannedDish {
  dish: ImportedDish;
  /** The dish that is already on the menu. */
  item: MenuItem | null;
  changedFields: ComparedField[];
}

export interface ImportPlan {
  added: PlannedDish[];
  changed: PlannedDish[];
  unchanged: PlannedDish[];
  newCategories: string[];
  newStations: string[];
}

/** Returns a lookup by category and name. A dish with no category matches by name alone. */
function createItemFinder({
  categories,
  items,
}: Menu): (dish: ImportedDish) => { item: MenuItem; category: string } | undefined {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const entriesByName = new Map<string, { item: MenuItem; category: string }[]>();
  for (const item of items) {
    const name = normalizeName(item.name);
    const entry = { item, category: categoryNames.get(item.categoryId) ?? "" };
    entriesByName.set(name, [...(entriesByName.get(name) ?? []), entry]);
  }
  return ({ name, category }) => {
    const entries = entriesByName.get(normalizeName(name)) ?? [];
    if (category !== "")
      return entries.find((entry) => normalizeName(entry.category) === normalizeName(category));
    if (entries.length > 1) throw new RejectionError("menu.ambiguousDish", { name });
    return entries[0];
  };
}

function listChangedFields(item: MenuItem, dish: ImportedDish, stations: readonly string[]): ComparedField[] {
  const mergedItem = mergeImportedDish(item, dish, stations, "new");
  const getValue = (source: MenuItem, field: ComparedField): unknown =>
    field === "available" ? isManuallyEnabled(source) : source[field];
  return COMPARED_FIELDS.filter((field) => !isEqual(getValue(item, field), getValue(mergedItem, field)));
}

/** Compares `dishes` with `menu`. Throws `RejectionError` if the whole import would exceed a limit. */
export function planImport(dishes: readonly ImportedDish[], menu: Menu, defaultCategory: string): ImportPlan {
  const stations = appendStations(menu.stations, compact(dishes.map(({ station }) => station)));
  const findItem = createItemFinder(menu);
  const plannedDishes = dishes.map((dish): PlannedDish => {
    const { item = null, category = dish.category || defaultCategory } = findItem(dish) ?? {};
    return {
      dish: { ...dish, category },
      item,
      changedFields: item ? listChangedFields(item, dish, stations) : [],
    };
  });

  const added = plannedDishes.filter(({ item }) => !item);
  const existingCategories = new Set(menu.categories.map(({ name }) => normalizeName(name)));
  const newCategories = uniqBy(
    added.map(({ dish }) => dish.category),
    normalizeName,
  ).filter((name) => !existingCategories.has(normalizeName(name)));
  assertDishCount(menu.items.length + added.length);
  assertCategoryCount(menu.categories.length + newCategories.length);
  return {
    added,
    changed: plannedDishes.filter(({ changedFields }) => changedFields.length > 0),
    unchanged: plannedDishes.filter(({ item, changedFields }) => item && changedFields.length === 0),
    newCategories,
    newStations: stations.slice(menu.stations.length),
  };
}

/** Splits the added and changed dishes into payloads for `importDishesCommand`. */
export function splitIntoChunks({ added, changed }: ImportPlan): ImportedDish[][] {
  const chunks: { dishes: ImportedDish[]; jsonLength: number }[] = [];
  for (const { dish } of [...added, ...changed]) {
    const jsonLength = JSON.stringify(dish).length;
    const chunk = chunks.at(-1);
    if (
      chunk &&
      chunk.dishes.length < MAX_DISHES_PER_CHUNK &&
      chunk.jsonLength + jsonLength <= MAX_CHUNK_LENGTH
    ) {
      chunk.dishes.push(dish);
      chunk.jsonLength += jsonLength;
    } else {
      chunks.push({ dishes: [dish], jsonLength });
    }
  }
  return chunks.map(({ dishes }) => dishes);
}
