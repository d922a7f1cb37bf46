export { ActivityScreen as default } from "@/presentation/activity/screens/activity.screen";
