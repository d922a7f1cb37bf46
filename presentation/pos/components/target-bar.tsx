import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableTitle, formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { Chip } from "@/presentation/theme/components/chip";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useOpeningHours } from "../hooks/use-draft-pricing";
import { useOrderTarget } from "../hooks/use-order-target";
import { assignTarget, usePosState, usePosStore } from "../store/pos.store";
import { CustomerSheet } from "./customer-sheet";
import { TablePickerSheet } from "./table-picker-sheet";

/** Toggles between a table and a takeaway, and says when the restaurant is closed. */
export const TargetBar = memo(function TargetBar(): ReactElement {
  const { t } = useTranslation("pos");
  const store = usePosStore();
  const { target, table, tab } = useOrderTarget();
  const customerName = usePosState(({ customer }) => customer?.customerName);
  const isOpen = useClockValue(useOpeningHours());
  const canOverrideHours = usePermission("hours.override");
  const [openSheet, setOpenSheet] = useState<"table" | "customer" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isTakeaway = target.kind === "takeaway";

  return (
    <View style={tw`gap-2 px-4 pb-2`}>
      <View role="radiogroup" style={tw`flex-row flex-wrap gap-2`}>
        <Chip
          icon="grid-outline"
          label={table ? formatTableTitle(table.label) : t("target.chooseTable")}
          isSelected={table !== undefined}
          onPress={() => setOpenSheet("table")}
          style={tw`max-w-full grow`}
        />
        <Chip
          icon="bag-handle-outline"
          label={isTakeaway && customerName ? formatTabTitle("takeaway", customerName) : t("target.takeaway")}
          isSelected={isTakeaway}
          onPress={() => (isTakeaway ? setOpenSheet("customer") : assignTarget(store, { kind: "takeaway" }))}
          style={tw`max-w-full grow`}
        />
      </View>
      {target.kind === "tab" && (
        <Notice
          tone={tab ? "info" : "warning"}
          message={
            tab ? t("target.addingTo", { title: formatTabTitle(tab.type, tab.label) }) : t("target.tabEnded")
          }
        />
      )}
      {!isOpen && (
        <Notice
          tone="warning"
          icon="moon-outline"
          message={t(canOverrideHours ? "closed.canOverride" : "closed.blocked")}
        />
      )}
      {openSheet === "table" && <TablePickerSheet onClose={closeSheet} />}
      {openSheet === "customer" && <CustomerSheet onClose={closeSheet} />}
    </View>
  );
});
