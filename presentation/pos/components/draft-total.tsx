import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { getDraftUnitPrice } from "@/core/orders/rules/draft";
import { getLineToSend } from "@/core/orders/rules/draft-send";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";
import { useDraftPricing, useOpeningHours } from "../hooks/use-draft-pricing";
import { selectDraft, usePosState } from "../store/pos.store";

function DraftAmounts({ getUnitPrice }: { getUnitPrice: (line: LineRequest) => number }): ReactElement {
  const { t } = useTranslation("pos");
  const formatMoney = useFormatMoney();
  const lines = usePosState(selectDraft);
  return (
    <>
      <AppText variant="small" color="muted">
        {t("draft.itemCount", { count: sumBy(lines, ({ qty }) => qty) })}
      </AppText>
      <AppText
        variant="heading"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        adjustsFontSizeToFit
      >
        {formatMoney(sumBy(lines, (line) => line.qty * getUnitPrice(line)))}
      </AppText>
    </>
  );
}

/** Subscribes to the prices, so that adding a dish renders only the amounts. */
export function DraftTotal(): ReactElement {
  const pricing = useDraftPricing();
  const now = useNow();
  const isOpenAt = useOpeningHours();
  return (
    <View testID="draft-total" style={tw`flex-1`}>
      <DraftAmounts getUnitPrice={(line) => getDraftUnitPrice(getLineToSend(line, now, isOpenAt), pricing)} />
    </View>
  );
}
