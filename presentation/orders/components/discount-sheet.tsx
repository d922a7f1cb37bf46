import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { applyDiscountCommand } from "@/core/adjustments/commands/apply-discount.command";
import { removeDiscountCommand } from "@/core/adjustments/commands/remove-discount.command";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";
import { Segments } from "@/presentation/theme/components/segments";
import { createDiscountFormSchema, getDiscountFormValues } from "../lib/discount-form";
import type { TabSheetProps } from "../lib/tab-sheet-props";
import { ReasonField } from "./reason-field";
import { TotalPreview } from "./total-preview";

const DISCOUNT_KINDS = ["percent", "amount"] as const;

export function DiscountSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();
  const enqueueRemoval = useEnqueueCommand(removeDiscountCommand);
  const formSchema = createDiscountFormSchema(tab, currency);
  const form = useZodForm(formSchema, getDiscountFormValues(tab, currency));
  const [kind, value] = useWatch({ control: form.control, name: ["kind", "value"] });
  // The reason does not affect the total, so the preview does not wait for it.
  const previewRule = formSchema.safeParse({ kind, value, reason: "preview" }).data ?? null;
  const kindOptions = DISCOUNT_KINDS.map((option) => ({
    value: option,
    label: t(`discount.kinds.${option}`),
  }));

  const removeDiscount = async (): Promise<void> => {
    if (await enqueueRemoval({ tabId: tab.id })) onClose();
  };
  return (
    <FormSheet
      form={form}
      title={t("actions.discount")}
      submitLabel={t("discount.submit")}
      onSubmit={(discountRule) =>
        client.executeCommand(applyDiscountCommand, { tabId: tab.id, discountRule })
      }
      onClose={onClose}
    >
      <FormField form={form} name="kind">
        {(binding) => <Segments {...binding} options={kindOptions} />}
      </FormField>
      <FormTextField
        form={form}
        name="value"
        label={t(`discount.valueLabels.${kind}`)}
        hint={t("discount.hint")}
        inputMode="decimal"
      />
      <ReasonField form={form} name="reason" kind="discount" />
      <TotalPreview adjustedTab={{ ...tab, discountRule: previewRule }} />
      {tab.discountRule && (
        <Button variant="destructive" label={t("discount.remove")} onPress={removeDiscount} />
      )}
    </FormSheet>
  );
}
