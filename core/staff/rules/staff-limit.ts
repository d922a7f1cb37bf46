import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { staffQuery } from "../queries/staff.queries";

/** Deactivated staff do not count. Rewriting the restaurant serializes concurrent additions. */
export function assertWithinStaffLimit(transaction: Transaction, restaurantId: string): void {
  transaction.update(restaurantCollection, restaurantId, {});
  const activeCount = transaction.query(staffQuery).filter(({ active }) => active).length;
  if (activeCount > LIMITS.staff) throw new RejectionError("team.tooMany", { limit: LIMITS.staff });
}
