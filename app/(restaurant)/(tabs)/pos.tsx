export { PosScreen as default } from "@/presentation/pos/screens/pos.screen";
