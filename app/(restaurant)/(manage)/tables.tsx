export { TablesScreen as default } from "@/presentation/tables/screens/tables.screen";
