export { SettingsScreen as default } from "@/presentation/settings/screens/settings.screen";
