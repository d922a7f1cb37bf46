import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { LIMITS } from "@/core/common/limits";
import {
  DEFAULT_PRINT_TARGET,
  PAPER_WIDTHS_MM,
  printerSchema,
  type PairedPrinter,
} from "@/core/kitchen/models/printer.model";
import { CAN_SELECT_PRINTER, selectPrinter } from "@/helpers/adapters/print/select-printer";
import { i18n } from "@/helpers/i18n";
import { useSaveSetting } from "@/presentation/settings/hooks/use-save-setting";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm, type ZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import { PickerButton } from "@/presentation/theme/components/picker-button";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import { printTestPage } from "../lib/print-test-page";

const pairingSchema = printerSchema.extend({
  isTestConfirmed: z.boolean().refine(Boolean, { error: () => i18n.t("settings:printer.testRequired") }),
});
type Pairing = z.infer<typeof pairingSchema>;

interface PairingFieldProps {
  form: ZodForm<Pairing, Pairing>;
}

function PrinterPickerField({ form }: PairingFieldProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { runAction, error: pickerError } = useAsyncAction(async () => {
    const printer = await selectPrinter();
    if (!printer) return;
    form.setValue("printerId", printer.url);
    form.setValue("name", printer.name.slice(0, LIMITS.nameLength), { shouldValidate: true });
  });
  return (
    <>
      <FormField form={form} name="name">
        {({ value, error }) => (
          <PickerButton
            icon="print-outline"
            label={t("printer.title")}
            valueLabel={value || t("common:actions.choose")}
            error={error}
            onPress={() => runAction()}
          />
        )}
      </FormField>
      <ErrorNotice error={pickerError} />
    </>
  );
}

function TestPrintField({ form }: PairingFieldProps): ReactElement {
  const { t } = useTranslation("settings");
  const [isTestSent, setIsTestSent] = useState(false);
  const {
    runAction,
    isPending,
    error: printError,
  } = useAsyncAction(async () => {
    if (!(await form.trigger("name"))) return;
    await printTestPage(form.getValues());
    setIsTestSent(true);
  });
  return (
    <FormField form={form} name="isTestConfirmed">
      {({ value, error, onChange }) => (
        <>
          <Button
            variant="outline"
            icon="print-outline"
            label={t("printer.printTest")}
            isLoading={isPending}
            onPress={() => runAction()}
          />
          <ErrorNotice error={printError} />
          <SwitchRow
            label={t("printer.confirmTest")}
            disabled={!isTestSent}
            value={value}
            onChange={onChange}
          />
          {error ? (
            <AppText variant="secondary" color="danger" role="alert">
              {error}
            </AppText>
          ) : null}
        </>
      )}
    </FormField>
  );
}

interface PairPrinterSheetProps {
  onPaired?: (printer: PairedPrinter) => void;
  onClose: () => void;
}

export function PairPrinterSheet({ onPaired, onClose }: PairPrinterSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const saveSetting = useSaveSetting();
  const form = useZodForm(pairingSchema, { ...DEFAULT_PRINT_TARGET, name: "", isTestConfirmed: false });
  const paperOptions = PAPER_WIDTHS_MM.map((width) => ({
    value: width,
    label: t("printer.paperWidth", { width }),
  }));

  const pairPrinter = (pairing: Pairing): void => {
    const printer = printerSchema.parse(pairing);
    saveSetting("printer", printer);
    onPaired?.(printer);
  };
  return (
    <FormSheet
      form={form}
      title={t("printer.pair")}
      submitLabel={t("printer.confirmPairing")}
      onSubmit={pairPrinter}
      onClose={onClose}
    >
      <AppText color="muted">{t(CAN_SELECT_PRINTER ? "printer.directHint" : "printer.dialogHint")}</AppText>
      {CAN_SELECT_PRINTER ? (
        <PrinterPickerField form={form} />
      ) : (
        <FormTextField form={form} name="name" label={t("printer.name")} />
      )}
      <FormField form={form} name="paperWidthMm">
        {(binding) => <ChoiceField label={t("printer.paper")} options={paperOptions} {...binding} />}
      </FormField>
      <TestPrintField form={form} />
    </FormSheet>
  );
}
