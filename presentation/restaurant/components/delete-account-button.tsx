import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import { RejectionError } from "@/core/common/rejection";
import { isUnanswered } from "@/core/sync/outbox";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useSession } from "@/presentation/sync/context/session-context";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Button } from "@/presentation/theme/components/button";

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation("restaurant");
  const session = useSession();
  const callDeleteAccount = useProcedure(deleteAccountProcedure);
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAccount = async (): Promise<void> => {
    // Nobody could send these commands after the deletion.
    if (session.outbox.getEntries().some(isUnanswered)) throw new RejectionError("restaurant.unsentChanges");
    await callDeleteAccount({});
    await session.signOutDeletedAccount();
  };
  return (
    <>
      <Button variant="text" label={t("account.delete")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage")}
          confirmLabel={t("account.delete")}
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
