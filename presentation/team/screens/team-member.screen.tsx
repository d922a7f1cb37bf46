import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { MemberDetails } from "../components/member-details";
import { useTeam } from "../hooks/use-team";

export function TeamMemberScreen({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation("team");
  const { members, status } = useTeam();
  const member = members.find(({ id }) => id === staffId);
  const fallback =
    status === "ready" ? (
      <EmptyState
        icon="person-outline"
        title={t("member.missingTitle")}
        message={t("member.missingMessage")}
      />
    ) : (
      <QueryFallback status={status} />
    );
  return <Screen title={t("member.title")}>{member ? <MemberDetails member={member} /> : fallback}</Screen>;
}
