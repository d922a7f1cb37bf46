import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { setWeeklyHoursCommand } from "@/core/offers/commands/set-weekly-hours.command";
import { timeWindowSchema, weekdaysSchema, type TimeWindow } from "@/core/offers/models/hours.model";
import { ALL_DAY_WINDOW, areWindowsDisjoint, isAllDayWindow } from "@/core/offers/rules/time-windows";
import { i18n } from "@/helpers/i18n";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Segments } from "@/presentation/theme/components/segments";
import { WEEKDAYS_FROM_MONDAY } from "../lib/format-schedule";
import { WeekdaysField } from "./schedule-fields";
import { TimeWindowListField } from "./time-window-list-field";

const MODES = ["timed", "allDay", "closed"] as const;
const DEFAULT_WINDOWS: TimeWindow[] = [{ start: 11 * 60, end: 23 * 60 }];

const formSchema = z
  .object({ weekdays: weekdaysSchema, mode: z.enum(MODES), windows: z.array(timeWindowSchema) })
  .transform(({ weekdays, mode, windows }) => ({
    weekdays,
    windows: { timed: windows, allDay: [ALL_DAY_WINDOW], closed: [] }[mode],
  }))
  .refine(({ windows }) => areWindowsDisjoint(windows), {
    path: ["windows"],
    error: () => i18n.t("offers:hours.overlap"),
  });

function getMode(windows: readonly TimeWindow[]): (typeof MODES)[number] {
  if (windows.length === 0) return "closed";
  return windows.some(isAllDayWindow) ? "allDay" : "timed";
}

interface WeeklyHoursSheetProps {
  weekdays?: number[];
  windows?: TimeWindow[];
  onClose: () => void;
}

/** `weekdays` and `windows` are the form's initial values. */
export function WeeklyHoursSheet({
  weekdays = WEEKDAYS_FROM_MONDAY,
  windows = DEFAULT_WINDOWS,
  onClose,
}: WeeklyHoursSheetProps): ReactElement {
  const { t } = useTranslation("offers");
  const client = useRestaurantClient();
  const initialMode = getMode(windows);
  const form = useZodForm(formSchema, {
    weekdays,
    mode: initialMode,
    windows: initialMode === "timed" ? windows : DEFAULT_WINDOWS,
  });
  const mode = useWatch({ control: form.control, name: "mode" });
  const modeOptions = MODES.map((value) => ({ value, label: t(`hours.modes.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t("hours.sheetTitle")}
      onSubmit={(values) => client.executeCommand(setWeeklyHoursCommand, values)}
      onClose={onClose}
    >
      <FormField form={form} name="weekdays">
        {(binding) => <WeekdaysField {...binding} />}
      </FormField>
      <FormField form={form} name="mode">
        {(binding) => <Segments {...binding} options={modeOptions} />}
      </FormField>
      {mode === "timed" && (
        <FormField form={form} name="windows">
          {(binding) => <TimeWindowListField {...binding} />}
        </FormField>
      )}
    </FormSheet>
  );
}
