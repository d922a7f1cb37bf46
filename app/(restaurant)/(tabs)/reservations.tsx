export { ReservationsScreen as default } from "@/presentation/reservations/screens/reservations.screen";
