import type { Domain } from "@/core/common/domain";
import { stockItemCollection } from "./models/stock-item.model";
import { stockMovementCollection } from "./models/stock-movement.model";
import { stockItemsQuery } from "./queries/stock.queries";

export const stockDomain: Domain = {
  collections: [stockItemCollection, stockMovementCollection],
  commands: [],
  sessionQueries: [stockItemsQuery],
};
