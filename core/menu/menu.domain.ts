import type { Domain } from "@/core/common/domain";
import { setAvailabilityCommand } from "./commands/set-availability.command";
import { categoryCollection } from "./models/category.model";
import { menuItemCollection } from "./models/menu-item.model";
import { categoriesQuery, menuItemsQuery } from "./queries/menu.queries";

export const menuDomain: Domain = {
  collections: [categoryCollection, menuItemCollection],
  commands: [setAvailabilityCommand],
  sessionQueries: [categoriesQuery, menuItemsQuery],
};
