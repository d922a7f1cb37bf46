import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { createReviewEntries, resolveReviewLine, type ReviewEntry } from "@/core/voice/rules/review-entries";
import { createId } from "@/helpers/adapters/create-id";
import { useDraftPricing } from "@/presentation/pos/hooks/use-draft-pricing";
import { GuardedSheet } from "@/presentation/shared/forms/guarded-sheet";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useListening } from "../hooks/use-listening";
import { ListeningView } from "./listening-view";
import { ReviewCard } from "./review-card";
import { ReviewFooter } from "./review-footer";

interface VoiceSheetProps {
  onDenied: () => void;
  onClose: () => void;
}

/** Listens to an order, then shows the matched lines for confirmation. */
export function VoiceSheet({ onDenied, onClose }: VoiceSheetProps): ReactElement {
  const { t } = useTranslation("voice");
  const items = useDocuments(menuItemsQuery);
  const { itemsById } = useDraftPricing();
  const [entries, setEntries] = useState<ReviewEntry[]>([]);
  const { isListening, transcript, failure, startListening, stopListening } = useListening(
    items,
    (finalTranscript, finalFailure) => {
      if (finalFailure === "denied" && entries.length === 0) return onDenied();
      setEntries([...entries, ...createReviewEntries(finalTranscript, items, createId)]);
    },
  );
  const lines = entries
    .flatMap(({ line }) => resolveReviewLine(line, itemsById) ?? [])
    .filter(({ item }) => item.available);

  const review = (
    <>
      {failure && <Notice tone="danger" message={t(`failures.${failure}`)} />}
      {transcript !== "" && (
        <AppText variant="secondary" color="muted" style={tw`text-center`}>
          {t("review.quoted", { text: transcript })}
        </AppText>
      )}
      {entries.length === 0 && !failure && (
        <EmptyState
          icon="mic-off-outline"
          title={t("review.emptyTitle")}
          message={t("review.emptyMessage")}
        />
      )}
      {entries.map((entry) => (
        <ReviewCard
          key={entry.id}
          entry={entry}
          itemsById={itemsById}
          onChange={(line) =>
            setEntries((current) =>
              current.map((other) => (other.id === entry.id ? { ...other, line } : other)),
            )
          }
          onRemove={() => setEntries((current) => current.filter(({ id }) => id !== entry.id))}
        />
      ))}
    </>
  );
  const footer = isListening ? (
    <Button size="large" icon="stop" label={t("listening.stop")} onPress={stopListening} />
  ) : (
    <ReviewFooter lines={lines} onListen={startListening} onAdded={onClose} />
  );
  return (
    <GuardedSheet
      title={t(isListening ? "listening.title" : "review.title")}
      footer={footer}
      hasUnsavedChanges={lines.length > 0}
      discardPrompt={{
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
      }}
      onClose={onClose}
    >
      {isListening ? <ListeningView transcript={transcript} /> : review}
    </GuardedSheet>
  );
}
