import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "../models/restaurant.model";

/**
 * Rewrites the restaurant unchanged, so that concurrent callers conflict and one runs again. It protects an
 * invariant that is checked with a query, which no precondition guards.
 */
export function serializeRestaurantEdit(transaction: Transaction, restaurantId: string): void {
  transaction.update(restaurantCollection, restaurantId, {});
}
