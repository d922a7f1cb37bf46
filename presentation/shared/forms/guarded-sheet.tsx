import { useState, type ReactElement } from "react";
import { DiscardSheet } from "./discard-sheet";
import { Sheet, type SheetProps } from "@/presentation/theme/components/sheet/sheet";

/** A sheet with a custom footer that asks before it discards input. */
export function GuardedSheet({
  hasUnsavedChanges,
  onClose,
  ...props
}: SheetProps & { hasUnsavedChanges: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...props}
        canSwipeToClose={!hasUnsavedChanges}
        onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
