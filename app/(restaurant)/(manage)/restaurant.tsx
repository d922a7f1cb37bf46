export { RestaurantScreen as default } from "@/presentation/restaurant/screens/restaurant.screen";
