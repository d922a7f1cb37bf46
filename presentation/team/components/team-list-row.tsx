import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Section } from "@/presentation/theme/components/section";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import type { TeamRow } from "../lib/team-rows";
import { ProfileCard } from "./profile-card";

export function TeamListRow({ member, heading }: Omit<TeamRow, "id">): ReactElement {
  const { t } = useTranslation("team");
  const isCurrentUser = useActor().id === member.id;
  const { tables, stations } = member;

  const renderAssignment = (): ReactElement | null => {
    if (tables.length > 0) {
      return (
        <StatusPill tone="neutral" icon="grid-outline" label={t("tables.count", { count: tables.length })} />
      );
    }
    return stations.length > 0 ? (
      <StatusPill tone="neutral" icon="flame-outline" label={stations.join(", ")} />
    ) : null;
  };
  const card = (
    <ProfileCard
      name={member.name}
      caption={member.email}
      isHighlighted={isCurrentUser}
      badge={renderAssignment()}
      trailing={
        isCurrentUser && (
          <AppText variant="secondary" color="muted">
            {t("you")}
          </AppText>
        )
      }
      onPress={() => router.navigate({ pathname: "/team/[staffId]", params: { staffId: member.id } })}
    />
  );
  if (!heading) return card;
  return (
    <Section
      title={heading.group === "deactivated" ? t("deactivated") : t(`roles.${heading.group}.group`)}
      action={
        <AppText color="muted" style={tw`pr-2`}>
          {heading.memberCount}
        </AppText>
      }
    >
      {card}
    </Section>
  );
}
