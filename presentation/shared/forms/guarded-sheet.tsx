import { useState, type ReactElement } from "react";
import { DiscardSheet, type DiscardPrompt } from "./discard-sheet";
import { Sheet, type SheetProps } from "@/presentation/theme/components/sheet/sheet";

interface GuardedSheetProps extends SheetProps {
  hasUnsavedChanges: boolean;
  discardPrompt?: DiscardPrompt;
}

/** A sheet with a custom footer that asks before it discards input. */
export function GuardedSheet({
  hasUnsavedChanges,
  discardPrompt,
  onClose,
  ...props
}: GuardedSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...props}
        canSwipeToClose={!hasUnsavedChanges}
        onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && (
        <DiscardSheet prompt={discardPrompt} onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
