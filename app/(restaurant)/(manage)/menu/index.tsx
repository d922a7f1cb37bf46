export { MenuScreen as default } from "@/presentation/menu/screens/menu.screen";
