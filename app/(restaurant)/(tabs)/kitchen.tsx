export { KitchenScreen as default } from "@/presentation/kitchen/screens/kitchen.screen";
