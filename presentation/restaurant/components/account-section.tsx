import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignOutButton } from "@/presentation/auth/components/sign-out-button";
import { useActor, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useAccount } from "@/presentation/sync/context/session-context";
import { ProfileCard } from "@/presentation/team/components/profile-card";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { DeleteAccountButton } from "./delete-account-button";

export function AccountSection(): ReactElement {
  const { t } = useTranslation(["restaurant", "team"]);
  const { name, role } = useActor();
  return (
    <Section title={t("account.title")}>
      <ProfileCard isHighlighted name={name} caption={useAccount()?.email} />
      <ListGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t("switcher.title")}
          subtitle={`${useRestaurant().name} · ${t(`team:roles.${role}.name`)}`}
          onPress={() => router.navigate("/switch-restaurant")}
        />
      </ListGroup>
      <SignOutButton />
      <DeleteAccountButton />
    </Section>
  );
}
