import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useServices } from "@/presentation/sync/context/app-context";
import { useSession } from "@/presentation/sync/context/session-context";
import { listUnsentEntries } from "@/presentation/sync/lib/unsent-entries";
import { Button } from "@/presentation/theme/components/button";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation("auth");
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useStore(useSession().outbox.store, ({ entries }) => listUnsentEntries(entries).length);
  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t("signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("signOut.title")}
          message={unsentCount > 0 ? t("signOut.unsent", { count: unsentCount }) : t("signOut.message")}
          confirmLabel={t("signOut.action")}
          isDestructive={unsentCount > 0}
          onConfirm={() => backend.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
