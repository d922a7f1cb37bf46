import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Screen } from "@/presentation/shared/components/screen";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { OutboxEntryCard } from "../components/outbox-entry-card";
import { useSession } from "../context/session-context";

export function QueueScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const { entries } = useStore(useSession().outbox.store);
  const unappliedEntries = entries.filter(({ outcome }) => outcome?.status !== "applied");
  return (
    <Screen title={t("queue.title")}>
      {unappliedEntries.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={t("queue.emptyTitle")}
          message={t("queue.emptyMessage")}
        />
      )}
      {unappliedEntries.map((entry) => (
        <OutboxEntryCard key={entry.sequence} entry={entry} />
      ))}
    </Screen>
  );
}
