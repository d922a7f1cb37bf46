export { SwitchRestaurantScreen as default } from "@/presentation/restaurant/screens/switch-restaurant.screen";
