import { omit } from "es-toolkit";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { saveBillSettingsCommand } from "@/core/payments/commands/save-bill-settings.command";
import { billSettingsInputSchema, upiModeSchema } from "@/core/payments/models/bill-settings.model";
import { UPI_CURRENCY } from "@/core/payments/models/upi-request.model";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showSuccessToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import { Notice } from "@/presentation/theme/components/notice";
import { Section } from "@/presentation/theme/components/section";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import { useBillSettings } from "../hooks/use-bill-settings";

export function BillSettingsForm(): ReactElement {
  const { t } = useTranslation(["bill", "common"]);
  const { name, currency, roundsTotals } = useRestaurant();
  const client = useRestaurantClient();
  const form = useZodForm(billSettingsInputSchema, { ...omit(useBillSettings(), ["id"]), roundsTotals });
  const { isDirty, errors } = useFormState({ control: form.control });
  const {
    runAction: saveSettings,
    isPending,
    error,
  } = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      const { status } = await client.executeCommand(saveBillSettingsCommand, values);
      form.reset(values);
      if (status === "applied") showSuccessToast(t("settings.saved"));
    })(),
  );
  const isInIndia = currency === UPI_CURRENCY;
  const upiModeOptions = upiModeSchema.options.map((value) => ({
    value,
    label: t(`settings.upiModes.${value}`),
  }));

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <Notice tone="danger" message={t("settings.hasErrors")} />}
      <ErrorNotice error={error} />
      <OnlineButton
        size="large"
        label={t("common:actions.save")}
        isLoading={isPending}
        onPress={() => saveSettings()}
      />
    </>
  );
  return (
    <Screen title={t("common:hub.rows.billSettings.title")} footer={footer}>
      <Section title={t("settings.billSection")}>
        <FormTextField
          form={form}
          name="legalName"
          label={t("settings.legalName")}
          placeholder={name}
          autoCapitalize="words"
        />
        <FormTextField form={form} name="address" label={t("settings.address")} multiline />
        <FormTextField
          form={form}
          name="footerNote"
          label={t("settings.footerNote")}
          placeholder={t("settings.footerPlaceholder")}
        />
        <FormField form={form} name="roundsTotals">
          {(binding) => (
            <SwitchRow
              {...binding}
              label={t(isInIndia ? "settings.roundToRupee" : "settings.roundToWhole")}
              hint={t("settings.roundingHint")}
            />
          )}
        </FormField>
      </Section>
      {isInIndia && (
        <>
          <Section title={t("settings.taxSection")}>
            <FormTextField
              form={form}
              name="gstin"
              label={t("settings.gstin")}
              hint={t("settings.gstinHint")}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormField form={form} name="isComposition">
              {(binding) => (
                <SwitchRow
                  {...binding}
                  label={t("settings.composition")}
                  hint={t("settings.compositionHint")}
                />
              )}
            </FormField>
            <FormTextField
              form={form}
              name="fssaiNumber"
              label={t("settings.fssai")}
              hint={t("settings.fssaiHint")}
              inputMode="numeric"
            />
          </Section>
          <Section title={t("settings.upiSection")}>
            <FormField form={form} name="upiMode">
              {(binding) => (
                <ChoiceField
                  {...binding}
                  label={t("settings.upiMode")}
                  hint={t(`settings.upiModeHints.${binding.value}`)}
                  options={upiModeOptions}
                />
              )}
            </FormField>
            <FormTextField
              form={form}
              name="upiId"
              label={t("settings.upiId")}
              placeholder={t("settings.upiIdPlaceholder")}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Section>
        </>
      )}
      <Notice tone="neutral" message={t("settings.issuedBillsNote")} />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
