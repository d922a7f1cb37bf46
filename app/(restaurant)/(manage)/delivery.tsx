export { DeliveryScreen as default } from "@/presentation/delivery/screens/delivery.screen";
