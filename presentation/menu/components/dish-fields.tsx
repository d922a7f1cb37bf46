import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dietSchema } from "@/core/menu/models/menu-item.model";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import type { DishForm } from "../lib/dish-form";
import { CategoryField } from "./category-field";
import { DishPhotoField } from "./dish-photo-field";
import { ModifierGroupsSection } from "./modifier-groups-section";
import { StockLinkSection } from "./stock-link-section";

interface DishFieldsProps {
  form: DishForm;
  storedImageId: string | null;
}

export function DishFields({ form, storedImageId }: DishFieldsProps): ReactElement {
  const { t } = useTranslation(["menu", "common"]);
  const { stations } = useRestaurant();
  const stationOptions = stations.map((station) => ({ value: station, label: station }));
  const dietOptions = [
    ...dietSchema.options.map((diet) => ({ value: diet, label: t(`common:diet.${diet}`) })),
    { value: null, label: t("dish.noDiet") },
  ];
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t("dish.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField form={form} name="basePrice" label={t("dish.price")} inputMode="decimal" />
      <CategoryField form={form} />
      <FormField form={form} name="station">
        {(binding) => <ChoiceField {...binding} label={t("dish.station")} options={stationOptions} />}
      </FormField>
      <FormField form={form} name="diet">
        {(binding) => <ChoiceField {...binding} label={t("dish.diet")} options={dietOptions} />}
      </FormField>
      <FormTextField multiline form={form} name="description" label={t("dish.description")} />
      <FormField form={form} name="image">
        {(binding) => <DishPhotoField {...binding} storedImageId={storedImageId} />}
      </FormField>
      <FormField form={form} name="modifierGroups">
        {(binding) => <ModifierGroupsSection {...binding} />}
      </FormField>
      <StockLinkSection form={form} />
    </>
  );
}
