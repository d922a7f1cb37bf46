import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { formatMinuteOfDay } from "@/core/common/time";
import { updateDetailsCommand } from "@/core/restaurant/commands/update-details.command";
import { dayEndHourSchema, MAX_DAY_END_HOUR } from "@/core/restaurant/models/restaurant.model";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { usePermission, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showSuccessToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { SelectField } from "@/presentation/theme/components/select-field";
import { OwnershipSection } from "../components/ownership-section";
import { detailsFormSchema } from "../lib/details-form-schema";
import { CURRENCY_OPTIONS, getTimezoneOptions } from "../lib/region-options";

const formSchema = detailsFormSchema.extend({ dayEndHour: dayEndHourSchema });

const DAY_END_OPTIONS = range(MAX_DAY_END_HOUR + 1).map((hour) => ({
  value: hour,
  label: formatMinuteOfDay(hour * 60),
}));

export function RestaurantScreen(): ReactElement {
  const { t } = useTranslation(["restaurant", "common"]);
  const client = useRestaurantClient();
  const { name, currency, taxPct, timezone, dayEndHour, hasSales } = useRestaurant();
  const isOwner = usePermission("restaurant.own");
  const [timezoneOptions] = useState(getTimezoneOptions);
  const form = useZodForm(formSchema, { name, currency, taxPct: String(taxPct), timezone, dayEndHour });
  const { isDirty } = useFormState({ control: form.control });

  const saveDetails = async (details: z.output<typeof formSchema>): Promise<void> => {
    const { status } = await client.executeCommand(updateDetailsCommand, details);
    form.reset({ ...details, taxPct: String(details.taxPct) });
    if (status === "applied") showSuccessToast(t("saved"));
  };
  const { runAction, isPending, error } = useAsyncAction(() => form.handleSubmit(saveDetails)());
  const footer = (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        size="large"
        label={t("common:actions.save")}
        disabled={!isDirty}
        isLoading={isPending}
        onPress={() => runAction()}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <FormTextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
      <FormField form={form} name="currency">
        {(binding) => (
          <SelectField
            {...binding}
            label={t("fields.currency")}
            hint={hasSales ? t("rejections.currencyLocked") : t("hints.currency")}
            options={CURRENCY_OPTIONS}
            disabled={hasSales}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="taxPct"
        label={t("fields.taxPct")}
        hint={t("hints.taxPct")}
        inputMode="decimal"
      />
      <FormField form={form} name="timezone">
        {(binding) => <SelectField {...binding} label={t("fields.timezone")} options={timezoneOptions} />}
      </FormField>
      <FormField form={form} name="dayEndHour">
        {(binding) => (
          <SelectField
            {...binding}
            label={t("fields.dayEndHour")}
            hint={t("hints.dayEndHour")}
            options={DAY_END_OPTIONS}
          />
        )}
      </FormField>
      {isOwner && <OwnershipSection />}
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
