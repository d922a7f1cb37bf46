import type { ReactElement } from "react";

/** Wraps each screen of a navigator. A native navigator hides its unfocused screens itself. */
export function ScreenContainer({ children }: { children: ReactElement }): ReactElement {
  return children;
}
