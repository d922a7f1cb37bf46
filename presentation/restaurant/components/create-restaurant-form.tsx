import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { nameSchema } from "@/core/common/fields";
import { createRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Button } from "@/presentation/theme/components/button";
import { SelectField } from "@/presentation/theme/components/select-field";
import { detailsFormSchema } from "../lib/details-form-schema";
import { CURRENCY_OPTIONS, getDeviceTimezone, getTimezoneOptions } from "../lib/region-options";

const formSchema = detailsFormSchema.extend({ ownerName: nameSchema });

interface CreateRestaurantFormProps {
  /** It must stay the same across retries. */
  restaurantId: string;
  defaultOwnerName?: string;
}

/** The new restaurant becomes the current one. */
export function CreateRestaurantForm({
  restaurantId,
  defaultOwnerName = "",
}: CreateRestaurantFormProps): ReactElement {
  const { t } = useTranslation("restaurant");
  const [timezoneOptions] = useState(getTimezoneOptions);
  const createRestaurant = useProcedure(createRestaurantProcedure);
  const form = useZodForm(formSchema, {
    name: "",
    ownerName: defaultOwnerName,
    currency: "INR",
    taxPct: "5",
    timezone: getDeviceTimezone(),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const { runAction, isPending, error } = useAsyncAction(() =>
    form.handleSubmit((values) => createRestaurant({ ...values, restaurantId }))(),
  );
  return (
    <>
      <FormTextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
      <FormTextField
        form={form}
        name="ownerName"
        label={t("fields.ownerName")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField form={form} name="currency">
        {(binding) => <SelectField {...binding} label={t("fields.currency")} options={CURRENCY_OPTIONS} />}
      </FormField>
      <FormTextField form={form} name="taxPct" label={t("fields.taxPct")} inputMode="decimal" />
      <FormField form={form} name="timezone">
        {(binding) => <SelectField {...binding} label={t("fields.timezone")} options={timezoneOptions} />}
      </FormField>
      <ErrorNotice error={error} />
      <Button size="large" label={t("create.submit")} isLoading={isPending} onPress={() => runAction()} />
      {/* The new restaurant can open before the procedure has returned. */}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </>
  );
}
