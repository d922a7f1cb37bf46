import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Notice } from "@/presentation/theme/components/notice";
import { SearchField } from "@/presentation/theme/components/search-field";
import { tw } from "@/presentation/theme/lib/tw";
import { InviteSheet } from "../components/invite-sheet";
import { TeamListRow } from "../components/team-list-row";
import { useTeam } from "../hooks/use-team";
import { createTeamRows } from "../lib/team-rows";

const SEARCH_THRESHOLD = 8;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const { members, status } = useTeam();
  const [searchText, setSearchText] = useState("");
  const [isInviting, setIsInviting] = useState(false);
  const activeCount = members.filter(({ active }) => active).length;
  return (
    <Screen
      layout="list"
      title={t("title")}
      subtitle={status === "ready" ? t("activeCount", { count: activeCount }) : undefined}
      footer={
        <OnlineButton
          size="large"
          icon="person-add-outline"
          label={t("invite.action")}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {(members.length > SEARCH_THRESHOLD || searchText !== "") && (
        <View style={tw`px-4 pb-1`}>
          <SearchField label={t("search")} value={searchText} onChange={setSearchText} />
        </View>
      )}
      {status === "ready" ? (
        <CardList
          items={createTeamRows(members, searchText)}
          renderItem={({ member, heading }) => <TeamListRow member={member} heading={heading} />}
          footer={members.length === 1 ? <Notice tone="neutral" message={t("onlyOwnerHint")} /> : undefined}
          emptyState={
            <EmptyState icon="search-outline" title={t("noMatches")} message={t("common:states.noMatches")} />
          }
        />
      ) : (
        <QueryFallback status={status} />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
