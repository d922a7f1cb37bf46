import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../components/confirm-sheet";

export interface DiscardPrompt {
  title: string;
  message: string;
  confirmLabel: string;
}

interface DiscardSheetProps {
  /** Defaults to a prompt about unsaved changes. */
  prompt?: DiscardPrompt;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ prompt, onDiscard, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  const defaultPrompt: DiscardPrompt = {
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.confirm"),
  };
  return (
    <ConfirmSheet
      isDestructive
      cancelLabel={t("discard.keep")}
      {...(prompt ?? defaultPrompt)}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
