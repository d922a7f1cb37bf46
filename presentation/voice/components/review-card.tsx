import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { resolveReviewLine, type ReviewEntry, type ReviewLine } from "@/core/voice/rules/review-entries";
import { DietMark } from "@/presentation/shared/components/diet-mark";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import { ReviewLineFields } from "./review-line-fields";

interface ReviewCardProps {
  entry: ReviewEntry;
  itemsById: ReadonlyMap<string, MenuItem>;
  onChange: (line: ReviewLine) => void;
  onRemove: () => void;
}

export function ReviewCard({ entry, itemsById, onChange, onRemove }: ReviewCardProps): ReactElement {
  const { t } = useTranslation("voice");
  const { phrase, candidates } = entry;
  const line = resolveReviewLine(entry.line, itemsById);
  const title = line?.item.name ?? t("review.quoted", { text: phrase });
  const options = candidates
    .flatMap(({ itemId }) => itemsById.get(itemId) ?? [])
    .map(({ id, name }) => ({ value: id, label: name }));
  const chooseDish = (itemId: string | undefined): void => {
    const candidate = candidates.find((other) => other.itemId === itemId);
    if (candidate && itemId !== line?.itemId) onChange({ ...candidate, qty: line?.qty ?? candidate.qty });
  };
  return (
    <Card testID="voice-line" style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        {line?.item.diet && <DietMark diet={line.item.diet} />}
        <AppText weight="medium" style={tw`flex-1`}>
          {title}
        </AppText>
        <IconButton
          icon="trash-outline"
          variant="text"
          label={t("review.remove", { name: title })}
          onPress={onRemove}
        />
      </View>
      {!line && (
        <StatusPill
          tone="warning"
          icon="help-circle-outline"
          label={t(options.length > 0 ? "review.notChosen" : "review.notOnMenu")}
        />
      )}
      {line && options.length === 1 && (
        <StatusPill tone="info" icon="help-circle-outline" label={t("review.lowConfidence", { phrase })} />
      )}
      {options.some(({ value }) => value !== line?.itemId) && (
        <ChoiceField
          label={line ? t("review.lowConfidence", { phrase }) : t("review.didYouMean")}
          options={options}
          value={line?.itemId}
          onChange={chooseDish}
        />
      )}
      {line?.item.available === false && (
        <StatusPill tone="danger" icon="ban-outline" label={t("review.soldOut")} />
      )}
      {line?.item.available && <ReviewLineFields key={line.itemId} line={line} onChange={onChange} />}
    </Card>
  );
}
