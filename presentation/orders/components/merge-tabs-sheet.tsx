import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { idSchema } from "@/core/common/fields";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { TabSheetProps } from "../lib/tab-sheet-props";
import { OtherTabField } from "./other-tab-field";

const formSchema = z.object({ sourceTabId: idSchema });

/** `tab` is the surviving tab, so the screen behind the sheet stays mounted and can show a rejection. */
export function MergeTabsSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const form = useZodForm(formSchema, { sourceTabId: "" });
  return (
    <FormSheet
      form={form}
      title={t("actions.merge")}
      submitLabel={t("merge.submit")}
      onSubmit={({ sourceTabId }) =>
        client.executeCommand(mergeTabsCommand, { sourceTabId, targetTabId: tab.id })
      }
      onClose={onClose}
    >
      <FormField form={form} name="sourceTabId">
        {(binding) => (
          <OtherTabField
            {...binding}
            currentTab={tab}
            label={t("merge.source")}
            hint={t("merge.hint", { tab: formatTabTitle(tab.type, tab.label) })}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
