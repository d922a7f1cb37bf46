import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useStableCallback } from "@/presentation/shared/hooks/use-stable-callback";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { sumBy } from "es-toolkit";
import { selectDraft, usePosState } from "../store/pos.store";
import { DishCardBody, DishContext } from "./dish-card-body";

export interface DishCardActions {
  onOpen: (item: MenuItem) => void;
  onAdd: (item: MenuItem) => void;
}

interface DishCardProps extends DishCardActions {
  item: MenuItem;
  /** The dish name in the add button's accessibility label, which is not drawn and may follow `item` by a frame. */
  accessibleName: string;
  price: number;
  /** `null` unless the dish's stock is low. */
  remainingCount: number | null;
}

/** Subscribes to one dish's quantity, so that adding a dish renders this overlay and no card. */
function DraftCountOverlay({ itemId }: { itemId: string }): ReactElement | null {
  const count = usePosState((state) =>
    sumBy(selectDraft(state), (line) => (line.itemId === itemId ? line.qty : 0)),
  );
  if (count === 0) return null;
  return (
    <View pointerEvents="none" style={tw`absolute inset-1.5 rounded-3xl border-2 border-primary`}>
      <View
        style={tw`absolute -right-1.5 -top-1.5 min-h-7 min-w-7 items-center justify-center rounded-full bg-primary px-1.5`}
      >
        <AppText testID="draft-count" variant="secondary" weight="bold" color="inverse">
          {count}
        </AppText>
      </View>
    </View>
  );
}

const AddDishButton = memo(function AddDishButton({
  dishName,
  onPress,
}: {
  dishName: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("pos");
  return (
    <IconButton
      icon="add"
      label={t("dish.add", { name: dishName })}
      onPress={onPress}
      style={tw`absolute bottom-3 right-3 h-12 w-12`}
    />
  );
});

export const DishCard = memo(function DishCard({
  item,
  accessibleName,
  price,
  remainingCount,
  onOpen,
  onAdd,
}: DishCardProps): ReactElement {
  const formatMoney = useFormatMoney();
  const openDish = useStableCallback(() => onOpen(item));
  const addDish = useStableCallback(() => onAdd(item));
  return (
    <>
      <DishContext value={{ name: item.name, priceLabel: formatMoney(price), diet: item.diet }}>
        <DishCardBody
          isAvailable={item.available}
          remainingCount={remainingCount}
          previousPrice={price < item.basePrice ? item.basePrice : null}
          onPress={openDish}
        />
      </DishContext>
      <DraftCountOverlay itemId={item.id} />
      {item.available && <AddDishButton dishName={accessibleName} onPress={addDish} />}
    </>
  );
});
