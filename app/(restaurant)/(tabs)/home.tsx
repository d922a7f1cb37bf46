export { HomeScreen as default } from "@/presentation/home/screens/home.screen";
