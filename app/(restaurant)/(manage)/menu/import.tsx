export { ImportScreen as default } from "@/presentation/menu/screens/import.screen";
