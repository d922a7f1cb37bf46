import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StoredImage } from "@/core/images/models/image.model";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import type { Menu } from "@/core/menu/models/menu.model";
import type { DishSuggestion } from "@/core/menu/procedures/photo.procedures";
import { findCategoryByName } from "@/core/menu/rules/categories";
import { DishEditor } from "@/presentation/menu/components/dish-editor";
import { MenuLoader } from "@/presentation/menu/components/menu-loader";
import { getBlankDishValues, getCategoryInput, type DishFormValues } from "@/presentation/menu/lib/dish-form";
import { getErrorMessage } from "@/presentation/shared/lib/error-message";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Notice } from "@/presentation/theme/components/notice";

function getSuggestedValues(menu: Menu, suggestion: DishSuggestion | undefined): DishFormValues {
  if (!suggestion) return getBlankDishValues(menu);
  const category = findCategoryByName(menu.categories, suggestion.category);
  return {
    ...getBlankDishValues(menu, category?.id),
    ...suggestion,
    category: getCategoryInput(category, suggestion.category),
  };
}

interface SuggestedDishEditorProps {
  image: StoredImage;
  suggestion?: DishSuggestion;
  /** Why there is no suggestion. */
  error?: Error | null;
}

export function SuggestedDishEditor({ image, suggestion, error }: SuggestedDishEditorProps): ReactElement {
  const { t } = useTranslation(["photo", "menu"]);
  const client = useRestaurantClient();
  const title = t("menu:dish.newTitle");
  return (
    <MenuLoader title={title}>
      {(menu) => (
        <DishEditor
          areInitialValuesUnsaved
          title={title}
          initialValues={{ ...getSuggestedValues(menu, suggestion), image }}
          storedImageId={null}
          onSave={(details) => client.executeCommand(addDishCommand, details)}
        >
          {suggestion && <Notice tone="info" icon="sparkles-outline" message={t("suggested")} />}
          {error && <Notice tone="warning" message={t("photoKept", { reason: getErrorMessage(error) })} />}
        </DishEditor>
      )}
    </MenuLoader>
  );
}
