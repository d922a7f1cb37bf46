import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { staffQuery } from "../queries/staff.queries";

/** Deactivated staff do not count. Call `serializeRestaurantEdit` with it. */
export function assertWithinStaffLimit(transaction: Transaction): void {
  const activeCount = transaction.query(staffQuery).filter(({ active }) => active).length;
  if (activeCount > LIMITS.staff) throw new RejectionError("team.tooMany", { limit: LIMITS.staff });
}
