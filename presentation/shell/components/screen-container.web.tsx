import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

/** `content-visibility` stops painting and keyboard focus, but keeps the layout and scroll offsets that lists read. */
export function ScreenContainer({ children }: { children: ReactElement }): ReactElement {
  const contentVisibility = useIsFocused() ? "visible" : "hidden";
  return (
    <div
      style={{ position: "absolute", inset: 0, display: "flex", flexDirection: "column", contentVisibility }}
    >
      {children}
    </div>
  );
}
