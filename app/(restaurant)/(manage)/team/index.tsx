export { TeamScreen as default } from "@/presentation/team/screens/team.screen";
