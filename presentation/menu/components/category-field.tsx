import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { SelectField } from "@/presentation/theme/components/select-field";
import { getCategoryInput, type DishForm } from "../lib/dish-form";

/** Selects an existing category, or names a new one that is created with the dish. */
export function CategoryField({ form }: { form: DishForm }): ReactElement {
  const { t } = useTranslation("menu");
  const categories = useDocuments(categoriesQuery);
  const categoryId = useWatch({ control: form.control, name: "category.id" });
  const isNewCategory = !categories.some(({ id }) => id === categoryId);

  const selectCategory = (selectedId: string | null): void => {
    const category = getCategoryInput(categories.find(({ id }) => id === selectedId));
    form.setValue("category", category, { shouldDirty: true });
    form.clearErrors("category");
  };
  return (
    <>
      {categories.length > 0 && (
        <SelectField
          label={t("dish.category")}
          options={[
            { value: null, label: t("dish.newCategory") },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={isNewCategory ? null : categoryId}
          onChange={selectCategory}
        />
      )}
      {isNewCategory && (
        <FormTextField
          form={form}
          name="category.name"
          label={t("categories.name")}
          placeholder={t("categories.namePlaceholder")}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
