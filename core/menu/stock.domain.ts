import type { Domain } from "@/core/common/domain";
import { addStockItemCommand } from "./commands/add-stock-item.command";
import { adjustStockCommand } from "./commands/adjust-stock.command";
import { deleteStockItemCommand } from "./commands/delete-stock-item.command";
import { updateStockItemCommand } from "./commands/update-stock-item.command";
import { stockItemCollection } from "./models/stock-item.model";
import { stockMovementCollection } from "./models/stock-movement.model";

export const stockDomain: Domain = {
  collections: [stockItemCollection, stockMovementCollection],
  commands: [addStockItemCommand, updateStockItemCommand, adjustStockCommand, deleteStockItemCommand],
};
