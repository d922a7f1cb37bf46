import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  countDays,
  dateRangeSchema,
  isDateRangeOrdered,
  MAX_RANGE_DAYS,
  type DateRange,
} from "@/core/common/date-range";
import { i18n } from "@/helpers/i18n";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { DateField } from "@/presentation/theme/components/date-time/date-time-fields";

const formSchema = dateRangeSchema
  .refine(isDateRangeOrdered, { path: ["to"], error: () => i18n.t("reports:range.reversed") })
  .refine((range) => !range.from || countDays(range) <= MAX_RANGE_DAYS, {
    path: ["to"],
    error: () => i18n.t("reports:range.tooLong"),
  });

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation("reports");
  const form = useZodForm(formSchema, range);
  return (
    <FormSheet
      form={form}
      title={t("range.choose")}
      submitLabel={t("range.apply")}
      onSubmit={onChange}
      onClose={onClose}
    >
      <FormField form={form} name="from">
        {(binding) => <DateField {...binding} label={t("range.from")} />}
      </FormField>
      <FormField form={form} name="to">
        {(binding) => <DateField {...binding} label={t("range.to")} />}
      </FormField>
    </FormSheet>
  );
}
