import { useWindowDimensions } from "react-native";
import { SIDE_RAIL_WIDTH } from "@/constants/theme";
import { useIsTablet } from "./use-is-tablet";

const GRID_PADDING = 20;

/** How many columns fit beside the side rail and `reservedWidth`. Larger text yields fewer columns. */
export function useColumnCount(minColumnWidth: number, reservedWidth = 0): number {
  const { width, fontScale } = useWindowDimensions();
  const railWidth = useIsTablet() ? SIDE_RAIL_WIDTH : 0;
  const availableWidth = width - railWidth - reservedWidth - GRID_PADDING;
  return Math.max(1, Math.floor(availableWidth / (minColumnWidth * Math.max(1, fontScale / 1.3))));
}
