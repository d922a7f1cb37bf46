export { BillSettingsScreen as default } from "@/presentation/bill/screens/bill-settings.screen";
