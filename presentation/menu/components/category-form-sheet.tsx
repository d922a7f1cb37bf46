import { chunk } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteCategoryCommand } from "@/core/menu/commands/delete-category.command";
import { deleteDishesCommand, MAX_DISHES_PER_DELETE } from "@/core/menu/commands/delete-dishes.command";
import { saveCategoryCommand } from "@/core/menu/commands/save-category.command";
import type { Category } from "@/core/menu/models/category.model";
import { categoryInputSchema } from "@/core/menu/models/dish-details.model";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { getCategoryInput } from "../lib/dish-form";

interface DeleteCategoryButtonProps {
  category: Category;
  onDeleted: () => void;
}

function DeleteCategoryButton({ category, onDeleted }: DeleteCategoryButtonProps): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const items = useDocuments(menuItemsQuery);
  // Captured once, so that only the dishes that the user was told about are deleted.
  const [itemIds] = useState(() =>
    items.filter((item) => item.categoryId === category.id).map(({ id }) => id),
  );
  const deleteCategory = async (): Promise<void> => {
    for (const chunkIds of chunk(itemIds, MAX_DISHES_PER_DELETE)) {
      await client.executeCommand(deleteDishesCommand, { itemIds: chunkIds });
    }
    await client.executeCommand(deleteCategoryCommand, { id: category.id });
    onDeleted();
  };
  return (
    <DeleteButton
      label={t("categories.delete")}
      confirmationTitle={t("deleteTitle", { name: category.name })}
      confirmationMessage={t("categories.deleteMessage", { count: itemIds.length })}
      onDelete={deleteCategory}
    />
  );
}

interface CategoryFormSheetProps {
  /** `null` adds a category. */
  category: Category | null;
  onClose: () => void;
}

export function CategoryFormSheet({ category, onClose }: CategoryFormSheetProps): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const form = useZodForm(categoryInputSchema, getCategoryInput(category ?? undefined));
  return (
    <FormSheet
      form={form}
      title={category?.name ?? t("categories.add")}
      onSubmit={(input) => client.executeCommand(saveCategoryCommand, input)}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("categories.name")}
        placeholder={t("categories.namePlaceholder")}
        autoCapitalize="words"
      />
      {category && <DeleteCategoryButton category={category} onDeleted={onClose} />}
    </FormSheet>
  );
}
