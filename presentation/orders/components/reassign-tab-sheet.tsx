import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { reassignTabCommand } from "@/core/adjustments/commands/reassign-tab.command";
import { isActorAllowed } from "@/core/common/command";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import type { TabSheetProps } from "../lib/tab-sheet-props";

export function ReassignTabSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const waiters = useDocuments(staffQuery).filter((staff) => isActorAllowed(staff, "orders.take"));
  return (
    <OptionSheet
      title={t("actions.reassign")}
      options={sortBy(waiters, ["name"]).map(({ id, name }) => ({ value: id, label: name }))}
      selectedValue={tab.waiterId}
      onSelect={(waiterId) =>
        client.executeCommand(reassignTabCommand, { tabId: tab.id, waiterId }).catch(showErrorToast)
      }
      onClose={onClose}
    />
  );
}
