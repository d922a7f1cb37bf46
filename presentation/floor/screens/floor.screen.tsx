import { router, useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useCallback, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { assertCanServeTable } from "@/core/tables/rules/table-access";
import { listAreas, sortTables } from "@/core/tables/rules/table-labels";
import { createId } from "@/helpers/adapters/create-id";
import { ReadyFoodSound } from "@/presentation/alerts/components/ready-food-sound";
import { RequestSound } from "@/presentation/alerts/components/request-sound";
import { usePosStore } from "@/presentation/pos/store/pos.store";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useActor, usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { CoversSheet } from "../components/covers-sheet";
import { TableGrid } from "../components/table-grid";

const POS_PRELOAD_DELAY_MS = 1500;

function EmptyFloor(): ReactElement {
  const { t } = useTranslation("floor");
  const canManageTables = usePermission("tables.manage");
  return (
    <EmptyState
      icon="grid-outline"
      title={t("empty.title")}
      message={t(canManageTables ? "empty.forManager" : "empty.forStaff")}
    >
      {canManageTables && (
        <Button icon="add" label={t("empty.addTables")} onPress={() => router.push("/tables")} />
      )}
    </EmptyState>
  );
}

function FloorPlan({ tables }: { tables: Table[] }): ReactElement {
  const { t } = useTranslation(["tables", "common"]);
  const actor = useActor();
  const navigation = useNavigation();
  const posStore = usePosStore();
  const openTable = useEnqueueCommand(openTableCommand);
  const [chosenArea, setChosenArea] = useState<string | null>(null);
  const [tableToSeat, setTableToSeat] = useState<Table | null>(null);
  const areas = listAreas(tables);
  const area = areas.find((candidate) => candidate === chosenArea) ?? null;

  // Mounting POS in advance makes the first order of a session open as fast as the rest.
  useEffect(() => {
    const timer = setTimeout(() => navigation.dispatch(CommonActions.preload("pos")), POS_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  const handleTablePress = useCallback(
    (table: Table) => {
      if (table.currentTabId) return router.push(`/tab/${table.currentTabId}`);
      try {
        assertCanServeTable(actor, table);
        setTableToSeat(table);
      } catch (error) {
        showErrorToast(error);
      }
    },
    [actor],
  );
  // POS opens without waiting: if the tab could not be opened, the first send opens it.
  const seatParty = (tableId: string, covers: number): void => {
    posStore.setState({ target: { kind: "table", id: tableId } });
    // `router.navigate` would match a path against every route first.
    navigation.dispatch(CommonActions.navigate("pos"));
    void openTable({ tabId: createId(), tableId, covers });
  };

  return (
    <>
      {areas.length > 1 && (
        <ChipBar>
          <Chip
            label={t("common:filters.all")}
            isSelected={area === null}
            onPress={() => setChosenArea(null)}
          />
          {areas.map((name) => (
            <Chip
              key={name}
              label={name || t("noArea")}
              isSelected={name === area}
              onPress={() => setChosenArea(name)}
            />
          ))}
        </ChipBar>
      )}
      <TableGrid tables={tables} area={area} onPress={handleTablePress} />
      {tableToSeat && (
        <CoversSheet
          table={tableToSeat}
          onSelect={(covers) => seatParty(tableToSeat.id, covers)}
          onClose={() => setTableToSeat(null)}
        />
      )}
    </>
  );
}

export function FloorScreen(): ReactElement {
  const { t } = useTranslation(["floor", "common"]);
  const { documents, status } = useLiveQuery(tablesQuery);
  const tables = useMemo(() => sortTables(documents), [documents]);
  const freeCount = tables.filter(({ state }) => state === "free").length;
  const subtitle =
    tables.length > 0 ? t("summary", { openCount: tables.length - freeCount, freeCount }) : undefined;
  return (
    <Screen isTab layout="fill" title={t("common:navigation.floor")} subtitle={subtitle}>
      {status !== "ready" && <QueryFallback status={status} columnCount={2} itemHeight={120} />}
      {status === "ready" && (tables.length === 0 ? <EmptyFloor /> : <FloorPlan tables={tables} />)}
      <DeferredMount>
        <ReadyFoodSound />
        {status === "ready" && <RequestSound />}
      </DeferredMount>
    </Screen>
  );
}
