import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import { recallLinesCommand } from "@/core/kitchen/commands/recall-lines.command";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import type { Completion } from "../hooks/use-ticket-actions";
import { isRepeatedTap } from "../lib/repeated-tap";

const VISIBLE_DURATION_MS = 8000;

interface RecallBarProps {
  completion: Completion;
  onClose: () => void;
}

/** A ready card moves to the end of the list, so this offers its recall without scrolling. */
export function RecallBar({ completion, onClose }: RecallBarProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const recallLines = useEnqueueCommand(recallLinesCommand);
  const { ticket, lineIds } = completion;

  useEffect(() => {
    const timer = setTimeout(onClose, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [completion, onClose]);

  const recallTicket = (event: GestureResponderEvent): void => {
    if (isRepeatedTap(event)) return;
    void recallLines({ lineIds, status: "preparing" });
    onClose();
  };
  return (
    <View
      testID="recall-bar"
      aria-live="polite"
      style={tw`absolute bottom-3 w-11/12 max-w-120 flex-row items-center gap-3 self-center rounded-8 bg-success py-2 pl-6 pr-2`}
    >
      <AppText weight="bold" color="inverse" numberOfLines={2} style={tw`flex-1`}>
        {t("ticket.completed", { title: formatTabTitle(ticket.tabType, ticket.tabLabel) })}
      </AppText>
      <Button variant="outline" icon="arrow-undo-outline" label={t("ticket.recall")} onPress={recallTicket} />
    </View>
  );
}
