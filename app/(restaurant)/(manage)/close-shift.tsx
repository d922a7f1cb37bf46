export { CloseShiftScreen as default } from "@/presentation/shifts/screens/close-shift.screen";
