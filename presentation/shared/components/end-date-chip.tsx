import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { localDateSchema } from "@/core/common/fields";
import { addDays, getBusinessDate, getTimestamp } from "@/core/common/time";
import { Button } from "@/presentation/theme/components/button";
import { Chip } from "@/presentation/theme/components/chip";
import { DateField } from "@/presentation/theme/components/date-time/date-time-fields";
import { FormField } from "../forms/form-field";
import { FormSheet } from "../forms/form-sheet";
import { useZodForm } from "../forms/use-zod-form";
import { useBusinessDate, useRestaurant } from "../hooks/use-restaurant";
import { formatLocalDate } from "../lib/format-time";

const formSchema = z.object({ date: localDateSchema });

interface EndDateSheetProps {
  date: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

function EndDateSheet({ date, onSelect, onClose }: EndDateSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const today = useBusinessDate();
  const form = useZodForm(formSchema, { date });
  const selectToday = (): void => {
    onSelect(today);
    onClose();
  };
  return (
    <FormSheet
      form={form}
      title={t("history.goToDay")}
      submitLabel={t("history.showDay")}
      onSubmit={(values) => onSelect(values.date)}
      onClose={onClose}
    >
      <FormField form={form} name="date">
        {(binding) => <DateField {...binding} label={t("history.day")} />}
      </FormField>
      {date !== today && <Button variant="outline" label={t("history.backToToday")} onPress={selectToday} />}
    </FormSheet>
  );
}

interface EndDateChipProps {
  /** The exclusive end of the chosen business day, or `null` for today. */
  endTime: number | null;
  onChange: (endTime: number | null) => void;
}

/** Chooses the business day at which a newest-first history starts. */
export function EndDateChip({ endTime, onChange }: EndDateChipProps): ReactElement {
  const { t } = useTranslation("orders");
  const restaurant = useRestaurant();
  const today = useBusinessDate();
  const [isOpen, setIsOpen] = useState(false);
  const date = endTime === null ? today : getBusinessDate(endTime - 1, restaurant);
  const selectDate = (selectedDate: string): void => {
    const { dayEndHour, timezone } = restaurant;
    onChange(selectedDate < today ? getTimestamp(addDays(selectedDate, 1), dayEndHour * 60, timezone) : null);
  };
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={
          endTime === null ? t("history.upToToday") : t("history.upToDate", { date: formatLocalDate(date) })
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EndDateSheet date={date} onSelect={selectDate} onClose={() => setIsOpen(false)} />}
    </>
  );
}
