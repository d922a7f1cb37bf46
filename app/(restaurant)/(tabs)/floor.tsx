export { FloorScreen as default } from "@/presentation/floor/screens/floor.screen";
