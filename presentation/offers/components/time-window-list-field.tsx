import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_WINDOWS_PER_DAY, type TimeWindow } from "@/core/offers/models/hours.model";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { formatTimeWindow } from "../lib/format-schedule";
import { TimeWindowField, type ScheduleFieldProps } from "./schedule-fields";

const ADDED_WINDOW: TimeWindow = { start: 19 * 60, end: 23 * 60 };

export function TimeWindowListField({
  value: windows,
  error,
  onChange,
}: ScheduleFieldProps<TimeWindow[]>): ReactElement {
  const { t } = useTranslation("offers");
  const spliceWindows = (index: number, replacements: TimeWindow[]): void =>
    onChange([...windows.slice(0, index), ...replacements, ...windows.slice(index + 1)]);

  return (
    <>
      {windows.map((timeWindow, index) => (
        <TimeWindowField
          key={index}
          value={timeWindow}
          onChange={(changedWindow) => spliceWindows(index, [changedWindow])}
          trailing={
            windows.length > 1 && (
              <IconButton
                icon="trash-outline"
                variant="text"
                label={t("hours.removeWindow", { times: formatTimeWindow(timeWindow) })}
                onPress={() => spliceWindows(index, [])}
              />
            )
          }
        />
      ))}
      {error ? <Notice tone="danger" message={error} /> : null}
      {windows.length < MAX_WINDOWS_PER_DAY && (
        <Button
          variant="secondary"
          icon="add"
          label={t("hours.addWindow")}
          onPress={() => onChange([...windows, ADDED_WINDOW])}
        />
      )}
    </>
  );
}
