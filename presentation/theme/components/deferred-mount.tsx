import type { ReactNode } from "react";
import { useValueAfterFrame } from "../hooks/use-value-after-frame";

/** Mounts `children` after the frame that first shows the surrounding screen. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useValueAfterFrame(true, false);
  return isMounted ? children : null;
}
