import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TeamMemberScreen } from "@/presentation/team/screens/team-member.screen";

export default function TeamMemberRoute(): ReactElement {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return <TeamMemberScreen staffId={staffId} />;
}
