import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A payment changes what is under the finger. Blocking touches briefly stops a double tap from reaching it. */
export function useTouchBlock(): { isTouchBlocked: boolean; blockTouches: () => void } {
  const [isTouchBlocked, setIsTouchBlocked] = useState(false);
  useEffect(() => {
    if (!isTouchBlocked) return;
    const timer = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isTouchBlocked]);
  return { isTouchBlocked, blockTouches: () => setIsTouchBlocked(true) };
}
