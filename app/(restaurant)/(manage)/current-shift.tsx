export { CurrentShiftScreen as default } from "@/presentation/shifts/screens/current-shift.screen";
