import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Transaction } from "@/core/common/transaction";
import { categoryCollection, type Category } from "../models/category.model";
import type { CategoryInput } from "../models/dish-details.model";
import { categoriesQuery } from "../queries/menu.queries";

export function findCategoryByName(categories: readonly Category[], name: string): Category | undefined {
  const normalizedName = normalizeName(name);
  return categories.find((category) => normalizeName(category.name) === normalizedName);
}

export function assertCategoryCount(categoryCount: number): void {
  if (categoryCount > LIMITS.categories) {
    throw new RejectionError("menu.tooManyCategories", { limit: LIMITS.categories });
  }
}

/** Returns the category that has the id or the name of `input`, or appends a new one. */
export function getOrCreateCategory(transaction: Transaction, input: CategoryInput): Category {
  const categories = transaction.query(categoriesQuery);
  const category = categories.find(({ id }) => id === input.id) ?? findCategoryByName(categories, input.name);
  if (category) return category;
  assertCategoryCount(categories.length + 1);
  const sortIndex = (categories.at(-1)?.sortIndex ?? -1) + 1;
  return transaction.create(categoryCollection, { ...input, sortIndex });
}
