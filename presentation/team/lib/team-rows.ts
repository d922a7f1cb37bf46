import { ROLES } from "@/core/common/permissions";
import { normalizeName } from "@/core/common/text";
import type { TeamMember } from "../hooks/use-team";

const TEAM_GROUPS = [...ROLES, "deactivated"] as const;
export type TeamGroup = (typeof TEAM_GROUPS)[number];

export interface TeamRow {
  id: string;
  member: TeamMember;
  /** Set on the first row of each group. */
  heading: { group: TeamGroup; memberCount: number } | null;
}

/** Lists the members that match `searchText` by role, with deactivated ones last. */
export function createTeamRows(members: readonly TeamMember[], searchText: string): TeamRow[] {
  const searchTerm = normalizeName(searchText);
  const matches = members.filter(({ name, email = "" }) =>
    normalizeName(`${name} ${email}`).includes(searchTerm),
  );
  return TEAM_GROUPS.flatMap((group) => {
    const groupMembers = matches.filter(({ active, role }) => (active ? role : "deactivated") === group);
    const heading = { group, memberCount: groupMembers.length };
    return groupMembers.map((member, index) => ({
      id: member.id,
      member,
      heading: index === 0 ? heading : null,
    }));
  });
}
