import type { ReactElement } from "react";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { tw } from "@/presentation/theme/lib/tw";
import { useAsyncAction } from "../hooks/use-async-action";
import { useSubmitOnce } from "../hooks/use-submit-once";
import { ErrorNotice } from "./error-notice";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Adds a button that closes the sheet. */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirmAction = useSubmitOnce(async () => {
    await onConfirm();
    onClose();
  });
  const { runAction, isPending, error } = useAsyncAction(confirmAction);
  const variant = isDestructive ? "destructive" : "primary";
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            size="large"
            variant={variant}
            label={confirmLabel}
            isLoading={isPending}
            onPress={() => runAction()}
          />
          {cancelLabel !== undefined && <Button variant="text" label={cancelLabel} onPress={onClose} />}
        </>
      }
    >
      <AppText color="muted" style={tw`text-center`}>
        {message}
      </AppText>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
