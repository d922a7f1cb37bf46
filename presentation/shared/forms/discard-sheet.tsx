import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../components/confirm-sheet";

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
