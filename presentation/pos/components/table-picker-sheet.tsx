import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { canServeTable } from "@/core/tables/rules/table-access";
import { sortTables } from "@/core/tables/rules/table-labels";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { assignTarget, usePosStore } from "../store/pos.store";

export function TablePickerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["pos", "common"]);
  const store = usePosStore();
  const actor = useActor();
  const options = sortTables(useDocuments(tablesQuery))
    .filter((table) => canServeTable(actor, table))
    .map(({ id, label, area, state }) => ({
      value: id,
      label: formatTableTitle(label),
      description: [t(`common:status.${state}`), area].filter(Boolean).join(" · "),
    }));
  return (
    <OptionSheet
      title={t("target.chooseTable")}
      options={options}
      onSelect={(id) => assignTarget(store, { kind: "table", id })}
      onClose={onClose}
    />
  );
}
