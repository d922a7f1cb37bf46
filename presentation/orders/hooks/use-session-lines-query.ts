import type { Query } from "@/core/common/query";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { getSessionLinesQuery } from "@/core/orders/queries/order.queries";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";

export function useSessionLinesQuery(): Query<OrderLine> {
  return getSessionLinesQuery(useActor().role);
}
