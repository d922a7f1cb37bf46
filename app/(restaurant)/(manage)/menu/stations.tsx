export { StationsScreen as default } from "@/presentation/menu/screens/stations.screen";
