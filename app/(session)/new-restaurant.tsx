export { NewRestaurantScreen as default } from "@/presentation/restaurant/screens/new-restaurant.screen";
