import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { areSelectionsValid } from "@/core/menu/rules/modifiers";
import type { ResolvedLine } from "@/core/voice/rules/review-entries";
import { DEFAULT_LINE_OPTIONS, useAddToDraft } from "@/presentation/pos/hooks/use-add-to-draft";
import { useSubmitOnce } from "@/presentation/shared/hooks/use-submit-once";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";

interface ReviewFooterProps {
  lines: readonly ResolvedLine[];
  onListen: () => void;
  onAdded: () => void;
}

export function ReviewFooter({ lines, onListen, onAdded }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation("voice");
  const addToDraft = useAddToDraft();
  const addLines = useSubmitOnce(() => {
    for (const { item, qty, selections, note } of lines) {
      addToDraft(item, { ...DEFAULT_LINE_OPTIONS, qty, selections, note: note.trim() });
    }
    onAdded();
  });

  if (lines.length === 0)
    return <Button size="large" icon="mic-outline" label={t("review.retry")} onPress={onListen} />;
  const incompleteLine = lines.find(({ item, selections }) => !areSelectionsValid(item, selections));
  return (
    <View style={tw`gap-2`}>
      {incompleteLine && (
        <AppText variant="secondary" color="danger" style={tw`text-center`}>
          {t("review.incomplete", { name: incompleteLine.item.name })}
        </AppText>
      )}
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton icon="mic-outline" label={t("review.sayMore")} onPress={onListen} style={tw`h-14 w-14`} />
        <Button
          size="large"
          label={t("review.add", { count: sumBy(lines, ({ qty }) => qty) })}
          disabled={incompleteLine !== undefined}
          onPress={() => addLines()}
          style={tw`flex-1`}
        />
      </View>
    </View>
  );
}
