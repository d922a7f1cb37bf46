import type { TeamMember } from "../hooks/use-team";

export interface MemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}
