import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { reasonSchema } from "@/core/common/fields";
import { adjustStockCommand } from "@/core/menu/commands/adjust-stock.command";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Segments } from "@/presentation/theme/components/segments";
import { formatStockQuantity, stockQuantityTextSchema } from "../lib/stock-quantity";
import { SuggestionChips } from "./suggestion-chips";

const MODES = ["add", "remove", "count"] as const;

const SUGGESTED_REASONS = {
  add: ["delivery", "prepared", "correction"],
  remove: ["wasted", "staffMeal", "correction"],
  count: ["stockCount"],
} as const;

const formSchema = z.object({ mode: z.enum(MODES), quantity: stockQuantityTextSchema, reason: reasonSchema });

function calculateDelta(mode: (typeof MODES)[number], enteredMilli: number, currentMilli: number): number {
  return { add: enteredMilli, remove: -enteredMilli, count: enteredMilli - currentMilli }[mode];
}

/** `stockItem` must be live, so that a count is compared with the current quantity. */
export function AdjustStockSheet({
  stockItem,
  onClose,
}: {
  stockItem: StockItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("stock");
  const client = useRestaurantClient();
  const form = useZodForm(formSchema, { mode: "add", quantity: "", reason: "" });
  const [mode, quantityText] = useWatch({ control: form.control, name: ["mode", "quantity"] });
  // While the command is pending, `stockItem` includes it, and the preview would apply the delta twice.
  const [qtyMilliAtSubmit, setQtyMilliAtSubmit] = useState<number | null>(null);
  const { id, name, unit } = stockItem;
  const qtyMilli = qtyMilliAtSubmit ?? stockItem.qtyMilli;

  const formatPreview = (): string => {
    const before = formatStockQuantity(qtyMilli, unit);
    const { data: enteredMilli } = stockQuantityTextSchema.safeParse(quantityText);
    if (enteredMilli === undefined) return t("adjust.current", { before });
    const afterMilli = Math.max(0, qtyMilli + calculateDelta(mode, enteredMilli, qtyMilli));
    return t("adjust.preview", { before, after: formatStockQuantity(afterMilli, unit) });
  };
  const adjustStock = ({ quantity, reason }: z.output<typeof formSchema>): Promise<unknown> => {
    setQtyMilliAtSubmit(qtyMilli);
    return client
      .executeCommand(adjustStockCommand, {
        id,
        deltaMilli: calculateDelta(mode, quantity, qtyMilli),
        reason,
      })
      .finally(() => setQtyMilliAtSubmit(null));
  };

  return (
    <FormSheet form={form} title={t("adjust.title", { name })} onSubmit={adjustStock} onClose={onClose}>
      <FormField form={form} name="mode">
        {(binding) => (
          <Segments
            {...binding}
            options={MODES.map((value) => ({ value, label: t(`adjust.modes.${value}`) }))}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="quantity"
        label={t(`adjust.quantityLabels.${mode}`, { unit })}
        hint={formatPreview()}
        inputMode="decimal"
      />
      <FormTextField form={form} name="reason" label={t("adjust.reason")} />
      <SuggestionChips
        suggestions={SUGGESTED_REASONS[mode].map((key) => t(`adjust.reasons.${key}`))}
        onSelect={(reason) => form.setValue("reason", reason, { shouldDirty: true, shouldValidate: true })}
      />
    </FormSheet>
  );
}
