import { pull } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";

const mountedListeners: unknown[] = [];

/** Calls `onDismiss` on the Escape key. The most recently mounted caller handles it. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Escape" && mountedListeners.at(-1) === handleKeyDown) handleDismiss();
    };
    mountedListeners.push(handleKeyDown);
    document.addEventListener("keydown", handleKeyDown, true);
    return () => {
      pull(mountedListeners, [handleKeyDown]);
      document.removeEventListener("keydown", handleKeyDown, true);
    };
  }, []);
}
