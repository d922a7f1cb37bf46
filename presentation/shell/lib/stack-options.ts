import { COLORS } from "@/constants/theme";

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.canvas } };
