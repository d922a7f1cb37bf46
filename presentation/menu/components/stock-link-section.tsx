import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Section } from "@/presentation/theme/components/section";
import { SelectField } from "@/presentation/theme/components/select-field";
import type { DishForm } from "../lib/dish-form";

export function StockLinkSection({ form }: { form: DishForm }): ReactElement {
  const { t } = useTranslation("menu");
  const stockItems = useDocuments(stockItemsQuery);
  const stockItemId = useWatch({ control: form.control, name: "stockLink.stockItemId" });
  const stockItem = stockItems.find(({ id }) => id === stockItemId);
  const options = [
    { value: null, label: t("stock.notLinked") },
    ...stockItems.map(({ id, name, unit }) => ({ value: id, label: name, description: unit })),
  ];
  const hint = t(stockItems.length > 0 ? "stock.hint" : "stock.noItems");
  return (
    <Section title={t("stock.title")}>
      <FormField form={form} name="stockLink.stockItemId">
        {(binding) => <SelectField {...binding} label={t("stock.item")} hint={hint} options={options} />}
      </FormField>
      {stockItem && (
        <FormTextField
          form={form}
          name="stockLink.quantity"
          label={t("stock.perPortion", { unit: stockItem.unit })}
          inputMode="decimal"
        />
      )}
    </Section>
  );
}
