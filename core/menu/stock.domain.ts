import type { Domain } from "@/core/common/domain";
import { stockItemCollection } from "./models/stock-item.model";
import { stockItemsQuery } from "./queries/stock.queries";

export const stockDomain: Domain = {
  collections: [stockItemCollection],
  commands: [],
  sessionQueries: [stockItemsQuery],
};
