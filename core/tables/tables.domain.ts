import type { Domain } from "@/core/common/domain";
import { addTablesCommand } from "./commands/add-tables.command";
import { removeTableCommand } from "./commands/remove-table.command";
import { updateTableCommand } from "./commands/update-table.command";
import { tableCollection } from "./models/table.model";

export const tablesDomain: Domain = {
  collections: [tableCollection],
  commands: [addTablesCommand, updateTableCommand, removeTableCommand],
};
