import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isActiveOwner } from "@/core/staff/rules/ownership";
import { canManageRole } from "@/core/staff/rules/team-access";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useActor, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import type { TeamMember } from "../hooks/use-team";
import { DeactivateSheet, ReactivateSheet } from "./activation-sheets";
import { Avatar } from "./avatar";
import { NameSheet } from "./name-sheet";
import { RoleSheet } from "./role-sheet";
import { StationsSheet } from "./stations-sheet";
import { TablesSheet } from "./tables-sheet";

const SHEETS = {
  name: NameSheet,
  role: RoleSheet,
  stations: StationsSheet,
  tables: TablesSheet,
  deactivate: DeactivateSheet,
  reactivate: ReactivateSheet,
};
type SheetName = keyof typeof SHEETS;

function MemberHeader({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation("team");
  return (
    <View style={tw`items-center gap-1 py-2`}>
      <Avatar name={member.name} size="large" isHighlighted={useActor().id === member.id} />
      <AppText variant="title" style={tw`mt-2 max-w-full text-center`}>
        {member.name}
      </AppText>
      <AppText selectable color="muted" style={tw`max-w-full text-center`}>
        {member.email}
      </AppText>
      {!member.active && <StatusPill tone="danger" icon="ban-outline" label={t("deactivated")} />}
    </View>
  );
}

export function MemberDetails({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation("team");
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const canEdit = canManageRole(useActor(), member.role);
  const isLastOwner = useRestaurant().ownerIds.length === 1 && isActiveOwner(member);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const getPressHandler = (name: SheetName): (() => void) | undefined =>
    canEdit ? () => setSheetName(name) : undefined;

  const activationButton = member.active ? (
    <OnlineButton
      variant="destructive"
      icon="ban-outline"
      label={t("deactivate.action")}
      onPress={getPressHandler("deactivate")}
    />
  ) : (
    <OnlineButton
      icon="refresh-outline"
      label={t("reactivate.action")}
      onPress={getPressHandler("reactivate")}
    />
  );
  return (
    <>
      <MemberHeader member={member} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={t("fields.name")}
          subtitle={member.name}
          onPress={getPressHandler("name")}
        />
        <ListRow
          icon="key-outline"
          title={t("fields.role")}
          subtitle={t(`roles.${member.role}.name`)}
          onPress={isLastOwner ? undefined : getPressHandler("role")}
        />
        {member.active && member.role === "waiter" && (
          <ListRow
            icon="grid-outline"
            title={t("tables.title")}
            subtitle={member.tables.map(({ label }) => label).join(", ") || t("tables.none")}
            onPress={getPressHandler("tables")}
          />
        )}
        {member.active && member.role === "kitchen" && (
          <ListRow
            icon="flame-outline"
            title={t("stations.title")}
            subtitle={member.stations.join(", ") || t("stations.all")}
            onPress={getPressHandler("stations")}
          />
        )}
      </ListGroup>
      {!canEdit && <Notice tone="neutral" message={t("rejections.ownerOnly")} />}
      {canEdit &&
        (isLastOwner ? <Notice tone="neutral" message={t("rejections.lastOwner")} /> : activationButton)}
      {OpenSheet && <OpenSheet member={member} onClose={() => setSheetName(null)} />}
    </>
  );
}
