import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import type { Menu } from "@/core/menu/models/menu.model";
import { createId } from "@/helpers/adapters/create-id";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { DishEditor } from "../components/dish-editor";
import { MenuLoader } from "../components/menu-loader";
import { getBlankDishValues, getDishValues } from "../lib/dish-form";

interface NewDishScreenProps {
  categoryId?: string;
  /** The dish to duplicate. */
  sourceItemId?: string;
}

export function NewDishScreen({ categoryId, sourceItemId }: NewDishScreenProps): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();

  const renderEditor = (menu: Menu): ReactElement => {
    const sourceItem = menu.items.find(({ id }) => id === sourceItemId);
    const sourceImageId = sourceItem?.imageId ?? null;
    const initialValues = sourceItem
      ? {
          ...getDishValues(sourceItem, menu.categories, currency),
          id: createId(),
          name: t("dish.copyName", { name: sourceItem.name }),
        }
      : getBlankDishValues(menu, categoryId);
    return (
      <DishEditor
        title={t("dish.newTitle")}
        initialValues={initialValues}
        storedImageId={sourceImageId}
        onSave={(details) => client.executeCommand(addDishCommand, { ...details, sourceImageId })}
      />
    );
  };
  return <MenuLoader title={t("dish.newTitle")}>{renderEditor}</MenuLoader>;
}
