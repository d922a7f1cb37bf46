import { useWindowDimensions } from "react-native";
import { TABLET_MIN_WIDTH } from "@/constants/theme";

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
