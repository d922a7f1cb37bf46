import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setCoversCommand } from "@/core/adjustments/commands/set-covers.command";
import { LIMITS } from "@/core/common/limits";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { StepperRow } from "@/presentation/theme/components/stepper";
import type { TabSheetProps } from "../lib/tab-sheet-props";

export function TabCoversSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const form = useZodForm(setCoversCommand.schema, { tabId: tab.id, covers: Math.max(1, tab.covers) });
  return (
    <FormSheet
      form={form}
      title={t("actions.covers")}
      onSubmit={(change) => client.executeCommand(setCoversCommand, change)}
      onClose={onClose}
    >
      <FormField form={form} name="covers">
        {(binding) => <StepperRow {...binding} label={t("covers.label")} min={1} max={LIMITS.covers} />}
      </FormField>
    </FormSheet>
  );
}
