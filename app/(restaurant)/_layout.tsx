export { RestaurantLayout as default } from "@/presentation/shell/layouts/restaurant.layout";
export { CrashScreen as ErrorBoundary } from "@/presentation/shell/screens/crash.screen";
