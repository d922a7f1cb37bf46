import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { addStockItemCommand } from "@/core/menu/commands/add-stock-item.command";
import { deleteStockItemCommand } from "@/core/menu/commands/delete-stock-item.command";
import { updateStockItemCommand } from "@/core/menu/commands/update-stock-item.command";
import { stockItemDetailsSchema, type StockItem } from "@/core/menu/models/stock-item.model";
import { createId } from "@/helpers/adapters/create-id";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { navigateBack } from "@/presentation/shared/lib/navigate-back";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { formatStockNumber, stockQuantityTextSchema } from "../lib/stock-quantity";
import { SuggestionChips } from "./suggestion-chips";

const SUGGESTED_UNITS = ["kilograms", "litres", "pieces", "portions"] as const;

const formSchema = stockItemDetailsSchema.extend({
  qtyMilli: stockQuantityTextSchema,
  thresholdMilli: stockQuantityTextSchema,
});

/** Edits `stockItem`, or adds a stock item when `stockItem` is omitted. */
export function StockItemSheet({
  stockItem,
  onClose,
}: {
  stockItem?: StockItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("stock");
  const client = useRestaurantClient();
  const form = useZodForm(formSchema, {
    name: stockItem?.name ?? "",
    unit: stockItem?.unit ?? "",
    qtyMilli: stockItem ? formatStockNumber(stockItem.qtyMilli) : "",
    thresholdMilli: stockItem ? formatStockNumber(stockItem.thresholdMilli) : "",
  });
  const unit = useWatch({ control: form.control, name: "unit" });
  const isUnitChanged = stockItem !== undefined && unit !== stockItem.unit;

  const saveItem = ({ qtyMilli, ...details }: z.output<typeof formSchema>): Promise<unknown> =>
    stockItem
      ? client.executeCommand(updateStockItemCommand, { ...details, id: stockItem.id })
      : client.executeCommand(addStockItemCommand, { ...details, id: createId(), qtyMilli });
  const deleteItem = async (id: string): Promise<void> => {
    await client.executeCommand(deleteStockItemCommand, { id });
    onClose();
    navigateBack();
  };

  return (
    <FormSheet
      form={form}
      title={t(stockItem ? "commands.updateItem" : "commands.addItem")}
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("form.name")}
        placeholder={t("form.namePlaceholder")}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="unit"
        label={t("form.unit")}
        hint={isUnitChanged ? t("form.unitChangedHint") : undefined}
        autoCapitalize="none"
      />
      <SuggestionChips
        suggestions={SUGGESTED_UNITS.map((key) => t(`units.${key}`))}
        onSelect={(suggestedUnit) =>
          form.setValue("unit", suggestedUnit, { shouldDirty: true, shouldValidate: true })
        }
      />
      {!stockItem && (
        <FormTextField form={form} name="qtyMilli" label={t("form.quantity")} inputMode="decimal" />
      )}
      <FormTextField
        form={form}
        name="thresholdMilli"
        label={t("form.threshold")}
        hint={t("form.thresholdHint")}
        inputMode="decimal"
      />
      {stockItem && (
        <DeleteButton
          label={t("commands.deleteItem")}
          confirmationTitle={t("delete.title", { name: stockItem.name })}
          confirmationMessage={t("delete.message")}
          onDelete={() => deleteItem(stockItem.id)}
        />
      )}
    </FormSheet>
  );
}
