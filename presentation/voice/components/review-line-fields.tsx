import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "@/core/common/limits";
import { getDraftUnitPrice } from "@/core/orders/rules/draft";
import type { ResolvedLine, ReviewLine } from "@/core/voice/rules/review-entries";
import { ModifierPicker } from "@/presentation/pos/components/modifier-picker";
import { StockLimitPill } from "@/presentation/pos/components/stock-limit-pill";
import { useDraftPricing } from "@/presentation/pos/hooks/use-draft-pricing";
import { usePortionLimit } from "@/presentation/pos/hooks/use-portion-limit";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Stepper } from "@/presentation/theme/components/stepper";
import { TextField } from "@/presentation/theme/components/text-field";
import { tw } from "@/presentation/theme/lib/tw";

interface ReviewLineFieldsProps {
  line: ResolvedLine;
  onChange: (line: ReviewLine) => void;
}

/** Shows the quantity, the required groups, and the optional groups and note that were spoken. */
export function ReviewLineFields({ line: { item, ...line }, onChange }: ReviewLineFieldsProps): ReactElement {
  const { t } = useTranslation("pos");
  const formatMoney = useFormatMoney();
  const [spokenLine] = useState(line);
  const pricing = useDraftPricing();
  const unitPrice = useClockValue((now) => getDraftUnitPrice({ ...line, addedAt: now }, pricing));
  const portionLimit = usePortionLimit(item, undefined, pricing.itemsById);
  const groups = item.modifierGroups.filter(
    ({ id, required }) => required || spokenLine.selections.some(({ groupId }) => groupId === id),
  );
  return (
    <>
      <ModifierPicker
        showsErrors
        groups={groups}
        value={line.selections}
        onChange={(selections) => onChange({ ...line, selections })}
      />
      {spokenLine.note !== "" && (
        <TextField
          label={t("dish.note")}
          defaultValue={spokenLine.note}
          maxLength={LIMITS.noteLength}
          onChangeText={(note) => onChange({ ...line, note })}
        />
      )}
      <StockLimitPill qty={line.qty} portionLimit={portionLimit} />
      <View style={tw`flex-row items-center gap-2`}>
        <AppText weight="bold" style={tw`flex-1`}>
          {formatMoney(line.qty * unitPrice)}
        </AppText>
        <Stepper
          label={item.name}
          value={line.qty}
          min={1}
          max={Math.min(LIMITS.lineQuantity, portionLimit)}
          onChange={(qty) => onChange({ ...line, qty })}
        />
      </View>
    </>
  );
}
