export { GuestQrScreen as default } from "@/presentation/guests/screens/guest-qr.screen";
