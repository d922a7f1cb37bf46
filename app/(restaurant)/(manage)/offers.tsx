export { OffersScreen as default } from "@/presentation/offers/screens/offers.screen";
