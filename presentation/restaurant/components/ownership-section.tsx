import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useTeam } from "@/presentation/team/hooks/use-team";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { DeleteRestaurantSheet } from "./delete-restaurant-sheet";
import { TransferOwnershipSheet } from "./transfer-ownership-sheet";

export function OwnershipSection(): ReactElement {
  const { t } = useTranslation("restaurant");
  const actor = useActor();
  const candidates = useTeam().members.filter(({ id, active }) => active && id !== actor.id);
  const [sheetName, setSheetName] = useState<"transfer" | "delete" | null>(null);
  const closeSheet = (): void => setSheetName(null);
  return (
    <Section title={t("ownership.title")}>
      <ListGroup>
        <ListRow
          icon="key-outline"
          title={t("transfer.action")}
          subtitle={candidates.length > 0 ? t("transfer.subtitle") : t("transfer.noCandidates")}
          onPress={() => (candidates.length > 0 ? setSheetName("transfer") : router.navigate("/team"))}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t("delete.action")}
          subtitle={t("delete.subtitle")}
          onPress={() => setSheetName("delete")}
        />
      </ListGroup>
      {sheetName === "transfer" && <TransferOwnershipSheet candidates={candidates} onClose={closeSheet} />}
      {sheetName === "delete" && <DeleteRestaurantSheet onClose={closeSheet} />}
    </Section>
  );
}
