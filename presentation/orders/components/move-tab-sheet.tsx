import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { moveTabCommand } from "@/core/adjustments/commands/move-tab.command";
import { formatTableDetails } from "@/presentation/shared/lib/format-table-details";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { useTransferTargets } from "../hooks/use-transfer-targets";
import type { TabSheetProps } from "../lib/tab-sheet-props";

export function MoveTabSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const options = useTransferTargets(tab).freeTables.map((table) => ({
    value: table.id,
    label: formatTableTitle(table.label),
    description: formatTableDetails(table),
  }));
  return (
    <OptionSheet
      title={t("actions.moveTab")}
      options={options}
      onSelect={(tableId) =>
        client.executeCommand(moveTabCommand, { tabId: tab.id, tableId }).catch(showErrorToast)
      }
      onClose={onClose}
    />
  );
}
