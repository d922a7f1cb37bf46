import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { Button } from "@/presentation/theme/components/button";

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete: () => Promise<unknown>;
}

/** Calls `onDelete` after the user confirms. */
export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={confirmationTitle}
          message={confirmationMessage}
          confirmLabel={t("actions.delete")}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
