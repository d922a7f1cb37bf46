import { useEffect, useState } from "react";
import { DOUBLE_TAP_INTERVAL_MS } from "@/constants/theme";

/** A tap can put a payment button under the finger. A brief block stops a double tap from pressing it. */
export function useTouchBlock(isInitiallyBlocked: boolean): {
  isTouchBlocked: boolean;
  blockTouches: () => void;
} {
  const [isTouchBlocked, setIsTouchBlocked] = useState(isInitiallyBlocked);
  useEffect(() => {
    if (!isTouchBlocked) return;
    const timer = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isTouchBlocked]);
  return { isTouchBlocked, blockTouches: () => setIsTouchBlocked(true) };
}
