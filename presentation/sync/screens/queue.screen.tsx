import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Screen } from "@/presentation/shared/components/screen";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { OutboxEntryCard } from "../components/outbox-entry-card";
import { useSession } from "../context/session-context";
import { listUnsentEntries } from "../lib/unsent-entries";

export function QueueScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const { entries } = useStore(useSession().outbox.store);
  return (
    <Screen layout="list" title={t("queue.title")} subtitle={t("queue.subtitle")}>
      <CardList
        items={listUnsentEntries(entries)}
        renderItem={(entry) => <OutboxEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title={t("queue.emptyTitle")}
            message={t("queue.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
