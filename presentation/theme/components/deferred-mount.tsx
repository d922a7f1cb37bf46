import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` after the frame that first shows the surrounding screen. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
