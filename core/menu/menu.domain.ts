import type { Domain } from "@/core/common/domain";
import { addDishCommand } from "./commands/add-dish.command";
import { deleteCategoryCommand } from "./commands/delete-category.command";
import { deleteDishesCommand } from "./commands/delete-dishes.command";
import { importDishesCommand } from "./commands/import-dishes.command";
import { moveCategoryCommand } from "./commands/move-category.command";
import { saveCategoryCommand } from "./commands/save-category.command";
import { setAvailabilityCommand } from "./commands/set-availability.command";
import { updateDishCommand } from "./commands/update-dish.command";
import { categoryCollection } from "./models/category.model";
import { menuIndexCollection } from "./models/menu-index.model";
import { deletedMenuItemCollection, menuItemCollection } from "./models/menu-item.model";

export const menuDomain: Domain = {
  collections: [categoryCollection, menuItemCollection, deletedMenuItemCollection, menuIndexCollection],
  commands: [
    addDishCommand,
    updateDishCommand,
    deleteDishesCommand,
    setAvailabilityCommand,
    importDishesCommand,
    saveCategoryCommand,
    moveCategoryCommand,
    deleteCategoryCommand,
  ],
};
