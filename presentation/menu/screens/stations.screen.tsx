import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { StationFormSheet } from "../components/station-form-sheet";
import { useMenu } from "../hooks/use-menu";

export function StationsScreen(): ReactElement {
  const { t } = useTranslation("menu");
  const { stations, items } = useMenu();
  const [editor, setEditor] = useState<{ station: string | null } | null>(null);
  return (
    <Screen
      title={t("stations.title")}
      subtitle={t("stations.subtitle")}
      footer={
        <OnlineButton
          size="large"
          icon="add"
          label={t("stations.add")}
          onPress={() => setEditor({ station: null })}
        />
      }
    >
      <ListGroup>
        {stations.map((station) => (
          <ListRow
            key={station}
            icon="flame-outline"
            title={station}
            subtitle={t("dishCount", { count: items.filter((item) => item.station === station).length })}
            onPress={() => setEditor({ station })}
          />
        ))}
      </ListGroup>
      {editor && <StationFormSheet station={editor.station} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
