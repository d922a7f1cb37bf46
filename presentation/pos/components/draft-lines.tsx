import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "@/core/common/limits";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import {
  DRAFT_PRICE_TTL_MINUTES,
  findDraftOfferName,
  getDraftUnitPrice,
  isDraftPriceExpired,
  replaceDraftLine,
  type DraftPricing,
} from "@/core/orders/rules/draft";
import { getLineToSend } from "@/core/orders/rules/draft-send";
import { createId } from "@/helpers/adapters/create-id";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { Stepper } from "@/presentation/theme/components/stepper";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import type { LineOptions } from "../hooks/use-add-to-draft";
import { useDraftPricing, useOpeningHours } from "../hooks/use-draft-pricing";
import { usePortionLimit } from "../hooks/use-portion-limit";
import { selectDraft, updateDraft, usePosState, usePosStore } from "../store/pos.store";
import { DishSheet } from "./dish-sheet";
import { StockLimitPill } from "./stock-limit-pill";

function DraftLineRow({ line, pricing }: { line: LineRequest; pricing: DraftPricing }): ReactElement {
  const { t } = useTranslation(["pos", "common"]);
  const store = usePosStore();
  const formatMoney = useFormatMoney();
  const { clock } = useSyncClient();
  const now = useNow();
  const isOpenAt = useOpeningHours();
  const [isEditing, setIsEditing] = useState(false);
  const item = pricing.itemsById.get(line.itemId);
  const portionLimit = usePortionLimit(item, line.id, pricing.itemsById);
  const lineToSend = getLineToSend(line, now, isOpenAt);
  const offerName = findDraftOfferName(lineToSend, pricing);
  const details = [
    ...line.selections.map(({ optionName }) => optionName),
    line.course > 1 && t("common:course", { course: line.course }),
    line.note,
  ].filter(Boolean);
  const updateLine = (options: Partial<LineOptions>): void => {
    const addition = { id: createId(), addedAt: clock.getTime() };
    try {
      updateDraft(store, (lines) => replaceDraftLine(lines, { ...line, ...options }, addition, pricing));
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <View testID="draft-line" style={tw`flex-row items-center gap-2 py-3 pl-4 pr-3`}>
      <Touchable disabled={!item} onPress={() => setIsEditing(true)} style={tw`min-h-11 flex-1 gap-0.5`}>
        <AppText weight="medium">{line.name}</AppText>
        {details.length > 0 && (
          <AppText variant="secondary" color="muted">
            {details.join(" · ")}
          </AppText>
        )}
        <AppText variant="secondary" weight="bold">
          {formatMoney(line.qty * getDraftUnitPrice(lineToSend, pricing))}
        </AppText>
        {offerName !== null && <StatusPill tone="success" icon="pricetag-outline" label={offerName} />}
        {!item?.available && <StatusPill tone="danger" icon="ban-outline" label={t("dish.soldOut")} />}
        {item?.available && <StockLimitPill qty={line.qty} portionLimit={portionLimit} />}
        {isDraftPriceExpired(line, now) && (
          <StatusPill
            tone="warning"
            icon="time-outline"
            label={t("draft.repriced", { minutes: DRAFT_PRICE_TTL_MINUTES })}
          />
        )}
      </Touchable>
      <Stepper
        label={line.name}
        value={line.qty}
        min={0}
        max={Math.min(LIMITS.lineQuantity, portionLimit)}
        onChange={(qty) => updateLine({ qty })}
      />
      {isEditing && item && (
        <DishSheet item={item} line={line} onSubmit={updateLine} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

export function DraftLines(): ReactElement {
  const { t } = useTranslation("pos");
  const lines = usePosState(selectDraft);
  const pricing = useDraftPricing();
  if (lines.length === 0) {
    return (
      <AppText color="muted" style={tw`py-10 text-center`}>
        {t("draft.empty")}
      </AppText>
    );
  }
  return (
    <ListGroup>
      {lines.map((line) => (
        <DraftLineRow key={line.id} line={line} pricing={pricing} />
      ))}
    </ListGroup>
  );
}
