import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { sortTables } from "@/core/tables/rules/table-labels";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { formatTableDetails } from "@/presentation/shared/lib/format-table-details";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { TableFormSheet } from "../components/table-form-sheet";

export function TablesScreen(): ReactElement {
  const { t } = useTranslation(["tables", "floor"]);
  const { documents, status } = useLiveQuery(tablesQuery);
  const [editor, setEditor] = useState<{ table: Table | null } | null>(null);

  const renderTable = (table: Table): ReactElement => (
    <ListGroup>
      <ListRow
        title={formatTableTitle(table.label)}
        subtitle={formatTableDetails(table)}
        trailing={table.state === "free" ? undefined : <StatusBadge status={table.state} />}
        onPress={() => setEditor({ table })}
      />
    </ListGroup>
  );
  return (
    <Screen
      layout="list"
      title={t("title")}
      footer={
        <OnlineButton size="large" icon="add" label={t("add")} onPress={() => setEditor({ table: null })} />
      }
    >
      {status === "ready" ? (
        <CardList
          items={sortTables(documents)}
          renderItem={renderTable}
          emptyState={
            <EmptyState icon="grid-outline" title={t("floor:empty.title")} message={t("emptyMessage")} />
          }
        />
      ) : (
        <QueryFallback status={status} />
      )}
      {editor && <TableFormSheet table={editor.table} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
