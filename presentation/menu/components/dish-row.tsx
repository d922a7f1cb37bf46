import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { DietMark } from "@/presentation/shared/components/diet-mark";
import { StoredImageView } from "@/presentation/shared/components/stored-image-view";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { SwitchIndicator } from "@/presentation/theme/components/switch-indicator";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

/** Disabled for a dish that is out of stock, which only a restock can bring back. */
function AvailabilitySwitch({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation("menu");
  const setAvailability = useEnqueueCommand(setAvailabilityCommand);
  return (
    <Touchable
      role="switch"
      aria-label={t("list.availability", { name: item.name })}
      aria-checked={item.available}
      disabled={item.isOutOfStock}
      onPress={() => setAvailability({ itemId: item.id, available: !item.available })}
      style={tw`justify-center pl-2 pr-4`}
    >
      <SwitchIndicator isOn={item.available} />
    </Touchable>
  );
}

export const DishRow = memo(function DishRow({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation("menu");
  const formatMoney = useFormatMoney();
  const details = [item.station, ...item.modifierGroups.map(({ name }) => name)].join(" · ");
  return (
    <Card testID="dish-row" style={[tw`flex-row gap-0 p-0`, !item.available && tw`bg-surface`]}>
      <Touchable
        onPress={() => router.navigate({ pathname: "/menu/dish/[itemId]", params: { itemId: item.id } })}
        style={tw`flex-1 flex-row items-center gap-3 py-3 pl-4`}
      >
        {item.imageId && (
          <StoredImageView imageId={item.imageId} label="" style={tw`h-12 w-12 rounded-2xl`} />
        )}
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row items-center gap-2`}>
            {item.diet && <DietMark diet={item.diet} />}
            <AppText weight="medium" numberOfLines={2} style={tw`flex-1`}>
              {item.name}
            </AppText>
          </View>
          <AppText variant="secondary" color="muted" numberOfLines={1}>
            <AppText variant="secondary" weight="bold">
              {formatMoney(item.basePrice)}
            </AppText>
            {` · ${details}`}
          </AppText>
          {!item.available && (
            <StatusPill
              tone="danger"
              icon="ban-outline"
              label={t(item.isOutOfStock ? "list.outOfStock" : "list.soldOut")}
            />
          )}
        </View>
      </Touchable>
      <AvailabilitySwitch item={item} />
    </Card>
  );
});
