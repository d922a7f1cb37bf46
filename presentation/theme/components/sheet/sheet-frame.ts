import type { ReactNode } from "react";

export interface SheetFrameProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  /** `null` disables the swipe gesture. */
  onSwipeClose: (() => void) | null;
}
