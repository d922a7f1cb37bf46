import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { IconButton } from "@/presentation/theme/components/button";
import { TabActionsSheet } from "./tab-actions-sheet";

export function TabActionsButton({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation("orders");
  const [isOpen, setIsOpen] = useState(false);
  if (tab.state === "voided" || tab.state === "merged") return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t("actions.open")} onPress={() => setIsOpen(true)} />
      {isOpen && <TabActionsSheet tab={tab} onClose={() => setIsOpen(false)} />}
    </>
  );
}
