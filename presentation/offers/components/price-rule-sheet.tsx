import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { deletePriceRuleCommand } from "@/core/offers/commands/delete-price-rule.command";
import { savePriceRuleCommand } from "@/core/offers/commands/save-price-rule.command";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import { createId } from "@/helpers/adapters/create-id";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Segments } from "@/presentation/theme/components/segments";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import { createPriceRuleFormSchema, getPriceRuleFormDefaults } from "../lib/price-rule-form";
import { PricePreview } from "./price-preview";
import { TimeWindowField, WeekdaysField } from "./schedule-fields";
import { TargetsField } from "./targets-field";

const KINDS = ["percent", "fixed"] as const;

/** Edits `rule`, or adds a price rule when `rule` is omitted. */
export function PriceRuleSheet({ rule, onClose }: { rule?: PriceRule; onClose: () => void }): ReactElement {
  const { t } = useTranslation("offers");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();
  const [id] = useState(() => rule?.id ?? createId());
  const form = useZodForm(createPriceRuleFormSchema(currency), getPriceRuleFormDefaults(rule, currency));
  const [kind, isAllDay] = useWatch({ control: form.control, name: ["kind", "isAllDay"] });
  const kindOptions = KINDS.map((value) => ({ value, label: t(`prices.kinds.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t(rule ? "prices.edit" : "prices.mainAction")}
      onSubmit={(details) => client.executeCommand(savePriceRuleCommand, { ...details, id })}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("prices.name")}
        placeholder={t("prices.namePlaceholder")}
      />
      <FormField form={form} name="kind">
        {(binding) => <Segments {...binding} options={kindOptions} />}
      </FormField>
      <FormTextField
        form={form}
        name="value"
        label={t(`prices.valueLabels.${kind}`)}
        inputMode={kind === "percent" ? "numeric" : "decimal"}
      />
      <FormField form={form} name="targetIds">
        {(binding) => <TargetsField {...binding} />}
      </FormField>
      <PricePreview form={form} />
      <FormField form={form} name="days">
        {(binding) => <WeekdaysField {...binding} />}
      </FormField>
      <FormField form={form} name="isAllDay">
        {(binding) => <SwitchRow {...binding} label={t("schedule.allDay")} />}
      </FormField>
      {!isAllDay && (
        <FormField form={form} name="timeWindow">
          {(binding) => <TimeWindowField {...binding} />}
        </FormField>
      )}
      {rule && (
        <DeleteButton
          label={t("commands.deletePriceRule")}
          confirmationTitle={t("deleteTitle", { name: rule.name })}
          confirmationMessage={t("prices.deleteMessage")}
          onDelete={() => client.executeCommand(deletePriceRuleCommand, { id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
