import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateDishCommand } from "@/core/menu/commands/update-dish.command";
import type { Menu } from "@/core/menu/models/menu.model";
import { Screen } from "@/presentation/shared/components/screen";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { DishActions } from "../components/dish-actions";
import { DishEditor } from "../components/dish-editor";
import { MenuLoader } from "../components/menu-loader";
import { getDishValues } from "../lib/dish-form";

function ExistingDishEditor({ menu, itemId }: { menu: Menu; itemId: string }): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();
  // Captured once, so that the form stays mounted while a deletion is pending or rolled back.
  const [item] = useState(() => menu.items.find(({ id }) => id === itemId));
  if (!item) {
    return (
      <Screen title={t("dish.editTitle")}>
        <EmptyState icon="trash-outline" title={t("dish.missingTitle")} message={t("dish.missingMessage")} />
      </Screen>
    );
  }
  return (
    <DishEditor
      title={t("dish.editTitle")}
      initialValues={getDishValues(item, menu.categories, currency)}
      storedImageId={item.imageId}
      renderHeaderActions={(closeEditor) => <DishActions item={item} onDeleted={closeEditor} />}
      onSave={(details) => client.executeCommand(updateDishCommand, details)}
    />
  );
}

export function EditDishScreen({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <MenuLoader title={t("dish.editTitle")}>
      {(menu) => <ExistingDishEditor menu={menu} itemId={itemId} />}
    </MenuLoader>
  );
}
