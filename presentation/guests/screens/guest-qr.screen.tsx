import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DEFAULT_QR_SETTINGS } from "@/core/guests/models/qr-settings.model";
import { qrSettingsQuery } from "@/core/guests/queries/guest.queries";
import { printHtml } from "@/helpers/adapters/print/print-html";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { QrAppearanceSheet } from "../components/qr-appearance-sheet";
import { QrRow } from "../components/qr-row";
import { QrSheet } from "../components/qr-sheet";
import { useQrDesign } from "../hooks/use-qr-design";
import { useQrEntries } from "../hooks/use-qr-entries";
import { renderQrSheet } from "../lib/render-qr-sheet";

function NoTablesState(): ReactElement {
  const { t } = useTranslation(["guests", "floor"]);
  return (
    <EmptyState icon="grid-outline" title={t("floor:empty.title")} message={t("qr.noTables")}>
      <Button icon="add" label={t("floor:empty.addTables")} onPress={() => router.push("/tables")} />
    </EmptyState>
  );
}

export function GuestQrScreen(): ReactElement {
  const { t } = useTranslation(["guests", "common"]);
  const restaurant = useRestaurant();
  const { documents, status } = useLiveQuery(qrSettingsQuery);
  const settings = documents[0] ?? DEFAULT_QR_SETTINGS;
  const { design, isLogoLoading } = useQrDesign(settings);
  const entries = useQrEntries();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isEditingAppearance, setIsEditingAppearance] = useState(false);
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const tableEntries = entries.filter(({ tableId }) => tableId !== null);
  const printing = useAsyncAction(async () =>
    printHtml(await renderQrSheet(restaurant.name, tableEntries, design)),
  );

  const header = (
    <View style={tw`pb-4`}>
      <ListGroup>
        <ListRow
          icon="color-palette-outline"
          title={t("appearance.title")}
          subtitle={t("appearance.subtitle")}
          onPress={() => setIsEditingAppearance(true)}
        />
      </ListGroup>
    </View>
  );
  const footer = status === "ready" && tableEntries.length > 0 && (
    <>
      {isLogoLoading && <Notice tone="neutral" message={t("qr.logoLoading")} />}
      {printing.error && <Notice tone="danger" message={t("qr.printFailed")} />}
      <Button
        size="large"
        icon="print-outline"
        label={t("qr.printAll")}
        disabled={isLogoLoading}
        isLoading={printing.isPending}
        onPress={() => printing.runAction()}
      />
    </>
  );
  return (
    <Screen layout="list" title={t("common:hub.rows.guestQr.title")} footer={footer}>
      {status === "ready" ? (
        <CardList
          items={entries}
          header={header}
          footer={tableEntries.length === 0 ? <NoTablesState /> : undefined}
          renderItem={(entry) => (
            <QrRow entry={entry} design={design} onPress={() => setSelectedId(entry.id)} />
          )}
        />
      ) : (
        <QueryFallback status={status} />
      )}
      {selectedEntry && (
        <QrSheet
          entry={selectedEntry}
          design={design}
          isLogoLoading={isLogoLoading}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isEditingAppearance && (
        <QrAppearanceSheet
          design={design}
          logoImageId={settings.logoImageId}
          onClose={() => setIsEditingAppearance(false)}
        />
      )}
    </Screen>
  );
}
